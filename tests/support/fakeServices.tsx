import { randomUUID } from 'node:crypto';

import type { ReactNode } from 'react';
import { TextInput } from 'react-native';

import type {
  Clock,
  DateTimePickerProps,
  DeviceServices,
  DocumentPicker,
  FileStore,
  ImagePicker,
  Lifecycle,
  Links,
  NotificationPermission,
  Notifications,
  Printer,
  Sharing,
} from '@/services/types';

import { createMemoryFileStore } from './memoryFileStore';
import { createNodeDatabaseFile } from './nodeDatabaseFile';

export interface FakeDeviceServices extends DeviceServices {
  clock: Clock & { setNow(date: Date): void };
  lifecycle: Lifecycle & { enterForeground(): void };
  documentPicker: jest.Mocked<DocumentPicker>;
  imagePicker: jest.Mocked<ImagePicker>;
  sharing: jest.Mocked<Sharing>;
  printer: jest.Mocked<Printer>;
  notifications: jest.Mocked<Notifications>;
  links: jest.Mocked<Links>;
}

/** Starts at Tuesday 12 January 2027, 10:30 local time, and advances only by `setNow`. */
function createFakeClock(): FakeDeviceServices['clock'] {
  let now = new Date(2027, 0, 12, 10, 30);
  return {
    getNow: () => new Date(now),
    setNow(date) {
      now = date;
    },
  };
}

function createFakeLifecycle(): FakeDeviceServices['lifecycle'] {
  const listeners = new Set<() => void>();
  return {
    addForegroundListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    enterForeground: () => [...listeners].forEach((listener) => listener()),
  };
}

/** `createPdf` writes the HTML itself to the destination. */
function createFakePrinter(files: FileStore): jest.Mocked<Printer> {
  return {
    loadFonts: jest.fn(async () => ({
      400: btoa('regular'),
      600: btoa('semibold'),
      700: btoa('bold'),
    })),
    createPdf: jest.fn((html, _pageSetup, destination) => files.writeText(destination, [html])),
    printPdf: jest.fn().mockResolvedValue(undefined),
  };
}

/** The permission is `requestable` until `requestPermission` grants it. */
function createFakeNotifications(): jest.Mocked<Notifications> {
  let permission: NotificationPermission = 'requestable';
  return {
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async (): Promise<NotificationPermission> => {
      permission = 'granted';
      return permission;
    }),
    scheduleReminder: jest.fn().mockResolvedValue(undefined),
    cancelReminder: jest.fn().mockResolvedValue(undefined),
  };
}

function FakeDateTimePicker({ label, value, onChange }: DateTimePickerProps): ReactNode {
  return <TextInput accessibilityLabel={`${label} picker`} value={value} onChangeText={onChange} />;
}

/** By default the pickers cancel, and saving, printing and opening links succeed. */
export function createFakeDeviceServices(): FakeDeviceServices {
  const files = createMemoryFileStore();
  return {
    databaseFile: createNodeDatabaseFile(),
    clock: createFakeClock(),
    lifecycle: createFakeLifecycle(),
    createId: randomUUID,
    files,
    documentPicker: { pickDocument: jest.fn().mockResolvedValue(null) },
    imagePicker: { pickPng: jest.fn().mockResolvedValue(null) },
    sharing: {
      shareFile: jest.fn().mockResolvedValue(undefined),
      saveFile: jest.fn().mockResolvedValue('saved'),
    },
    printer: createFakePrinter(files),
    notifications: createFakeNotifications(),
    links: {
      openUrl: jest.fn().mockResolvedValue(undefined),
      openSystemSettings: jest.fn().mockResolvedValue(undefined),
      openRating: jest.fn().mockResolvedValue('opened'),
    },
    DateTimePicker: FakeDateTimePicker,
  };
}
