import type { DeviceServices } from '@/services/types';

import { createBrowserDatabaseFile } from './browserDatabaseFile';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserFileStore } from './browserFileStore';
import { browserLinks } from './browserLinks';
import { browserNotifications } from './browserNotifications';
import { browserDocumentPicker, browserImagePicker } from './browserPickers';
import { browserPrinter } from './browserPrinter';
import { browserSharing } from './browserSharing';

/** Returns replacements for the services that only a phone provides. */
export function createBrowserStandIns(databaseName: string): Partial<DeviceServices> {
  return {
    databaseFile: createBrowserDatabaseFile(databaseName),
    files: browserFileStore,
    documentPicker: browserDocumentPicker,
    imagePicker: browserImagePicker,
    sharing: browserSharing,
    printer: browserPrinter,
    notifications: browserNotifications,
    links: browserLinks,
    DateTimePicker: BrowserDateTimePicker,
  };
}
