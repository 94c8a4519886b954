import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { refreshEntitlement } from '@/billing/entitlement';
import { useAsyncAction } from '@/components/hooks/useAsyncAction';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Typography } from '@/components/ui/Typography';
import { useServices } from '@/contexts/services';
import { useShowToast } from '@/contexts/toast';
import { useToday } from '@/contexts/today';
import type { PlusStatus } from '@/domain/entitlement';
import { useBillingMutation } from '@/queries/entitlement';
import { spacing } from '@/theme/metrics';

import { describeBillingError, describePlusStatus, STORE } from './billingText';

function StatusButton({ status }: { status: PlusStatus }): ReactNode {
  const navigation = useNavigation();
  const { links } = useServices();
  const showToast = useShowToast();
  const refresh = useBillingMutation(refreshEntitlement);

  function showError(error: unknown): void {
    const { title, message } = describeBillingError(error);
    showToast({ kind: 'error', title, detail: message });
  }

  const checkAction = useAsyncAction(() => refresh.mutateAsync(), showError);
  const manageAction = useAsyncAction(() => links.openUrl(STORE.subscriptionsUrl), showError);

  const buttonProps = { isCompact: true, style: styles.button };
  if (status.state === 'unverified') {
    const { isPending, run } = checkAction;
    return <Button {...buttonProps} label="Check now" isBusy={isPending} onPress={run} />;
  }
  if (status.state !== 'active') {
    const label = status.state === 'lapsed' ? 'Renew' : 'Upgrade';
    return <Button {...buttonProps} label={label} onPress={() => navigation.navigate('Paywall')} />;
  }
  if (status.source !== 'subscription') return null;
  return <Button {...buttonProps} label="Manage" variant="secondary" onPress={manageAction.run} />;
}

export function PlusStatusCard({ status }: { status: PlusStatus }): ReactNode {
  const today = useToday();
  const hasLongText = status.state === 'lapsed' || status.state === 'unverified';
  return (
    <Card style={styles.card}>
      <View accessible style={[styles.summary, hasLongText && styles.fullLine]}>
        <IconTile name="sparkles" tone="premium" size={44} />
        <View style={styles.text}>
          <Typography variant="bodyStrong">Chalktally Plus</Typography>
          <Typography variant="secondary" color="textSecondary">
            {describePlusStatus(status, today)}
          </Typography>
        </View>
      </View>
      <StatusButton status={status} />
    </Card>
  );
}

// The button shares the summary's line where it fits, and otherwise fills the line under it.
const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  summary: {
    flexGrow: 100,
    flexBasis: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  fullLine: { flexBasis: '100%' },
  text: { flex: 1 },
  button: { flexGrow: 1 },
});
