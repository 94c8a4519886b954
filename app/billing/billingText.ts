import { Platform } from 'react-native';

import { EntitlementSaveError } from '@/billing/entitlement';
import type { Plan, PlanId } from '@/billing/types';
import { type PlusStatus } from '@/domain/entitlement';
import { formatCalendarDate, toCalendarDate, type CalendarDate } from '@/domain/wallClock';

export const STORE =
  Platform.OS === 'android'
    ? {
        name: 'Google Play',
        subscriptionsUrl: 'https://play.google.com/store/account/subscriptions',
      }
    : { name: 'App Store', subscriptionsUrl: 'https://apps.apple.com/account/subscriptions' };

export const PLAN_TEXT: Record<PlanId, { name: string; period: string }> = {
  annual: { name: 'Annual', period: 'year' },
  monthly: { name: 'Monthly', period: 'month' },
};

/** "£19.99 a year" */
export function formatPlanPrice({ id, localizedPrice }: Plan): string {
  return `${localizedPrice} a ${PLAN_TEXT[id].period}`;
}

export interface BillingMessage {
  title: string;
  message: string;
}

export function describeBillingError(error: unknown): BillingMessage {
  return error instanceof EntitlementSaveError
    ? {
        title: 'Couldn’t save on this phone',
        message: 'Anything you bought or redeemed is safe. Free up storage and reopen the app.',
      }
    : {
        title: 'The store isn’t available',
        message: 'Nothing has changed. Check your connection or try again later.',
      };
}

export function describePlusStatus(status: PlusStatus, today: CalendarDate): string {
  const source = status.source === 'licence' ? 'School licence' : 'Subscription';
  const endDay = status.expiresAt && toCalendarDate(new Date(status.expiresAt));
  const endText = endDay && formatCalendarDate(endDay, 'dayMonthYear');
  switch (status.state) {
    case 'free':
      return 'Heatmaps, report charts and more';
    case 'active':
      if (!endDay) return `${source} active`;
      return endDay < today
        ? `${source} was due to renew on ${endText}. Go online to confirm it.`
        : `${source} active until ${endText}`;
    case 'lapsed':
      // A refund ends Plus before `expiresAt`.
      return `${source} ended${endDay && endDay <= today ? ` on ${endText}` : ''}. Everything you made is kept.`;
    case 'unverified':
      return `${source} needs checking. Go online to unlock Plus again.`;
  }
}
