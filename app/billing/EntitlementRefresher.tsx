import { useEffect, type ReactNode } from 'react';

import { recordCacheAge, refreshEntitlement } from '@/billing/entitlement';
import { useServices } from '@/contexts/services';
import { useToday } from '@/contexts/today';
import { useBillingMutation, usePlusStatus } from '@/queries/entitlement';

/** Ages the cache and asks the store at launch, on foreground and at midnight. */
export function EntitlementRefresher(): ReactNode {
  const { lifecycle } = useServices();
  const today = useToday();
  // A failure of either needs no message: the cached answer holds until it is too old.
  const { mutate: recordAge } = useBillingMutation(recordCacheAge);
  const { mutate: refresh } = useBillingMutation(refreshEntitlement);
  // This subscription keeps the status loaded for screens that mount later.
  usePlusStatus();

  useEffect(() => {
    function updateEntitlement(): void {
      recordAge();
      refresh();
    }

    updateEntitlement();
    return lifecycle.addForegroundListener(updateEntitlement);
  }, [lifecycle, today, recordAge, refresh]);

  return null;
}
