import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createApp } from '@/app/createApp';
import { createDeviceServices } from '@/services/createDeviceServices';

import { createBrowserStandIns } from './browser/createBrowserStandIns';
import { createFakeBilling } from './fakeBilling';
import { readDevOptions } from './options';
import { withSampleData } from './sampleData/withSampleData';
import { withSqlFaults } from './sqlFaults';

const options = readDevOptions();
const clockOffsetMs = options.now ? new Date(options.now).getTime() - Date.now() : 0;

const databaseName = `${options.data ?? 'chalktally'}.db`;

const device = {
  ...createDeviceServices(databaseName),
  ...(Platform.OS === 'web' ? createBrowserStandIns(databaseName) : {}),
  clock: { getNow: () => new Date(Date.now() + clockOffsetMs) },
};

const databaseFile = withSqlFaults(
  options.data ? withSampleData(device.databaseFile, options.data, device) : device.databaseFile,
);
if (options.failSql) databaseFile.setFault({ sqlFragment: options.failSql, effect: 'fail' });

const billing = createFakeBilling(options.billing, device.clock);
const services = { ...device, databaseFile, billing };

// Lets a debugger console or a browser test inject faults into the running app.
Object.assign(globalThis, { devServices: services });

registerRootComponent(createApp(services));
