export type BillingRoutes = {
  Paywall: undefined;
  RedeemLicence: undefined;
};

export const billingScreens = <></>;
