import { registerRootComponent } from 'expo';

import { createApp } from '@/app/createApp';
import { unavailableBilling } from '@/billing/unavailableBilling';
import { createDeviceServices } from '@/services/createDeviceServices';

registerRootComponent(
  createApp({ ...createDeviceServices('chalktally.db'), billing: unavailableBilling }),
);
