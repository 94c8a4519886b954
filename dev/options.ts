import { Platform } from 'react-native';
import { z } from 'zod';

import { FAKE_BILLING_STATES } from './fakeBilling';

const optionsSchema = z.object({
  /** The sample data set. Each has its own database. */
  data: z.enum(['demo', 'edgeCases']).optional(),
  /** The state in which the fake store starts. */
  billing: z.enum(FAKE_BILLING_STATES).optional(),
  /** The local time at which the clock starts, such as `2027-01-12T10:30`. */
  now: z.string().optional(),
  /** Fails each SQL statement that contains this text. */
  failSql: z.string().optional(),
});

export type DevOptions = z.output<typeof optionsSchema>;

/** Reads environment variables, which the URL's query overrides in the browser preview. */
export function readDevOptions(): DevOptions {
  const query =
    Platform.OS === 'web' ? Object.fromEntries(new URLSearchParams(location.search)) : {};
  return optionsSchema.parse({
    data: process.env.EXPO_PUBLIC_DATA,
    billing: process.env.EXPO_PUBLIC_BILLING,
    ...query,
  });
}
