import { StackActions } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { redeemLicence } from '@/billing/entitlement';
import { useAsyncAction } from '@/components/hooks/useAsyncAction';
import { useDiscardGuard } from '@/components/hooks/useDiscardGuard';
import { useForm } from '@/components/hooks/useForm';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { Typography } from '@/components/ui/Typography';
import { useShowToast } from '@/contexts/toast';
import { licenceSchema } from '@/domain/licenceCode';
import { useBillingMutation, usePlusStatus } from '@/queries/entitlement';

import type { ScreenProps } from '../navigation';
import { describeBillingError, STORE } from './billingText';

const REJECTION_MESSAGE = 'That code wasn’t accepted. Check it with your school and try again.';

export function RedeemLicenceScreen({ navigation }: ScreenProps<'RedeemLicence'>): ReactNode {
  const showToast = useShowToast();
  const status = usePlusStatus().data;
  const redeem = useBillingMutation(redeemLicence);
  const form = useForm(licenceSchema, { code: '' });
  const closeForm = useDiscardGuard(form.isDirty);
  const codeField = form.bindField('code');

  const redeemAction = useAsyncAction(async () => {
    const input = form.validate();
    if (!input || !(await redeem.mutateAsync(input.code))) return;
    showToast({ title: 'School licence redeemed', detail: 'Plus is unlocked.' });
    const isAbovePaywall = navigation.getState().routes.at(-2)?.name === 'Paywall';
    closeForm(StackActions.pop(isAbovePaywall ? 2 : 1));
  });

  function changeCode(code: string): void {
    redeem.reset();
    codeField.onChangeText(code);
  }

  return (
    <Screen
      title="School licence"
      footer={
        <>
          {redeem.isError && <Notice tone="negative" {...describeBillingError(redeem.error)} />}
          <Button label="Redeem" isBusy={redeemAction.isPending} onPress={redeemAction.run} />
        </>
      }
    >
      <Typography color="textSecondary">
        Schools can buy Plus for their staff, priced per teacher per year. If yours has, enter the
        code they gave you.
      </Typography>
      <TextField
        label="Licence code"
        hint="Capital letters and spaces don’t matter."
        autoCapitalize="characters"
        autoCorrect={false}
        spellCheck={false}
        autoFocus
        returnKeyType="go"
        readOnly={redeemAction.isPending}
        value={codeField.value}
        error={redeem.data === false ? REJECTION_MESSAGE : codeField.error}
        onChangeText={changeCode}
        onSubmitEditing={() => redeemAction.run()}
      />
      {status?.state === 'active' && status.source === 'subscription' && (
        <Notice
          message={`A licence doesn’t stop your own subscription. Cancel that in your ${STORE.name} account.`}
        />
      )}
    </Screen>
  );
}
