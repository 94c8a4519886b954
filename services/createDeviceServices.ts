import { randomUUID } from 'expo-crypto';

import { createTimeOrderedId } from '@/domain/ids';

import { createDatabaseFile } from './databaseFile';
import { DateTimePicker } from './DateTimePicker';
import { documentPicker } from './documentPicker';
import { fileStore } from './fileStore';
import { imagePicker } from './imagePicker';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { notifications } from './notifications';
import { printer } from './printer';
import { sharing } from './sharing';
import type { DeviceServices } from './types';

/** `databaseName` is a file name. No device API is called until a service is used. */
export function createDeviceServices(databaseName: string): DeviceServices {
  return {
    databaseFile: createDatabaseFile(databaseName),
    clock: { getNow: () => new Date() },
    lifecycle,
    createId: () => createTimeOrderedId(Date.now(), randomUUID()),
    files: fileStore,
    documentPicker,
    imagePicker,
    sharing,
    printer,
    notifications,
    links,
    DateTimePicker,
  };
}
