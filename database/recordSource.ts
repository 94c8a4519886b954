import type { DeviceServices } from '@/services/types';

/** Supplies the ids and timestamps of new and edited rows. */
export type RecordSource = Pick<DeviceServices, 'clock' | 'createId'>;
