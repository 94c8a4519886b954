import type { Billing } from '@/billing/types';
import type { DeviceServices } from '@/services/types';

import { createRequiredContext } from './createRequiredContext';

export interface Services extends DeviceServices {
  billing: Billing;
}

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
