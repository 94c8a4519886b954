import { runInThisContext } from 'node:vm';

/** Jest gives each test file a copy of `process.env`. Only the real one changes the zone of `Date`. */
const realEnvironment = runInThisContext('process.env');
const initialZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Sets the zone of this process. Restore it with `afterEach(resetTimeZone)`. */
export function setTimeZone(zone: string) {
  realEnvironment.TZ = zone;
}

export function resetTimeZone() {
  setTimeZone(initialZone);
}
