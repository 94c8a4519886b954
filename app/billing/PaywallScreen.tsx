import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';

import { purchasePlan, restorePurchases } from '@/billing/entitlement';
import type { PlanId } from '@/billing/types';
import { useAsyncAction } from '@/components/hooks/useAsyncAction';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Typography } from '@/components/ui/Typography';
import { useShowToast } from '@/contexts/toast';
import { useToday } from '@/contexts/today';
import { useBillingMutation, useIsPlus, usePlans, usePlusStatus } from '@/queries/entitlement';

import type { ScreenProps } from '../navigation';
import {
  describeBillingError,
  describePlusStatus,
  formatPlanPrice,
  STORE,
  type BillingMessage,
} from './billingText';
import { PlanPicker, PlanPickerPlaceholder } from './PlanPicker';
import { PlusFeatures } from './PlusFeatures';

const PURCHASE_CANCELLED: BillingMessage = {
  title: 'Purchase cancelled',
  message: 'You haven’t been charged.',
};

const NOTHING_TO_RESTORE: BillingMessage = {
  title: 'Nothing to restore',
  message: `This ${STORE.name} account has no active Plus subscription.`,
};

/** Explains why a former Plus teacher sees the paywall. */
function LapseNotice(): ReactNode {
  const status = usePlusStatus().data;
  const today = useToday();
  if (status?.state !== 'lapsed' && status?.state !== 'unverified') return null;
  return <Notice tone="premium" message={describePlusStatus(status, today)} />;
}

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactNode {
  const showToast = useShowToast();
  const isFocused = useIsFocused();
  const isPlus = useIsPlus();
  const plans = usePlans();
  const purchase = useBillingMutation(purchasePlan);
  const restore = useBillingMutation(restorePurchases);
  const [selectedId, setSelectedId] = useState<PlanId>('annual');
  const [outcome, setOutcome] = useState<BillingMessage | null>(null);

  // Plus can also arrive from a background refresh.
  useEffect(() => {
    if (isPlus && isFocused) navigation.goBack();
  }, [isPlus, isFocused, navigation]);

  const storeAction = useAsyncAction(
    async (requestPlus: () => Promise<boolean>, refusal: BillingMessage) => {
      setOutcome(null);
      if (await requestPlus()) showToast({ title: 'Plus is unlocked' });
      else setOutcome(refusal);
    },
    (error) => setOutcome(describeBillingError(error)),
  );

  const plan = plans.data?.find(({ id }) => id === selectedId) ?? plans.data?.[0];
  const isWaiting = plans.isPending || storeAction.isPending;
  const message = outcome ?? (plan || plans.isPending ? null : describeBillingError(plans.error));

  function reloadPlans(): void {
    setOutcome(null);
    void plans.refetch();
  }

  const footer = (
    <>
      {message && (
        <Notice tone={storeAction.hasFailed || !outcome ? 'negative' : 'primary'} {...message} />
      )}
      {plan ? (
        <Button
          label={`Subscribe for ${formatPlanPrice(plan)}`}
          isBusy={purchase.isPending}
          disabled={isWaiting}
          onPress={() => storeAction.run(() => purchase.mutateAsync(plan.id), PURCHASE_CANCELLED)}
        />
      ) : (
        <Button
          label={plans.isPending ? 'Getting prices' : 'Try again'}
          isBusy={plans.isPending}
          disabled={isWaiting}
          onPress={reloadPlans}
        />
      )}
    </>
  );

  return (
    <Screen title="Chalktally Plus" subtitle="See more in every log" footer={footer}>
      <LapseNotice />
      <PlusFeatures />
      {plans.isPending && <PlanPickerPlaceholder />}
      {plans.data && plan && (
        <PlanPicker
          plans={plans.data}
          selectedId={plan.id}
          disabled={isWaiting}
          onSelect={setSelectedId}
        />
      )}
      <Typography variant="caption" color="textSecondary">
        Plus is charged to your {STORE.name} account and renews automatically unless you cancel
        there at least 24 hours before the period ends. Classes, logs, reports and backups are
        always free.
      </Typography>
      <Button
        label="Restore purchases"
        variant="secondary"
        icon="refresh-outline"
        isCompact
        isBusy={restore.isPending}
        disabled={isWaiting}
        onPress={() => storeAction.run(() => restore.mutateAsync(), NOTHING_TO_RESTORE)}
      />
      <Button
        label="Redeem school licence"
        variant="secondary"
        icon="key-outline"
        isCompact
        disabled={isWaiting}
        onPress={() => navigation.navigate('RedeemLicence')}
      />
    </Screen>
  );
}
