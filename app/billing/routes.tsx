import { Stack } from '../navigation';
import { PaywallScreen } from './PaywallScreen';
import { RedeemLicenceScreen } from './RedeemLicenceScreen';

export type BillingRoutes = {
  Paywall: undefined;
  RedeemLicence: undefined;
};

export const billingScreens = (
  <>
    <Stack.Screen name="Paywall" component={PaywallScreen} />
    <Stack.Screen name="RedeemLicence" component={RedeemLicenceScreen} />
  </>
);
