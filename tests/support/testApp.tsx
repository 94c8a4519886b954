import { act, render } from '@testing-library/react-native';

import { createApp } from '@/app/createApp';
import type { Billing } from '@/billing/types';
import { unavailableBilling } from '@/billing/unavailableBilling';
import { withSqlFaults } from '@/dev/sqlFaults';

import { createTestSchool } from './testSchool';
import { createFakeDeviceServices } from './fakeServices';

/**
 * Creates a phone with fake services, fake timers and an empty database. Arrange data through the
 * `TestSchool` methods, then call `launch`.
 */
export async function createTestApp({ billing = unavailableBilling }: { billing?: Billing } = {}) {
  jest.useFakeTimers();
  const device = createFakeDeviceServices();
  const school = await createTestSchool(device);
  const services = { ...device, billing, databaseFile: withSqlFaults(device.databaseFile) };
  let rendered;

  return {
    ...school,
    services,
    /** Renders the real navigator. A second call restarts the app on the same data. */
    async launch() {
      rendered?.unmount();
      const App = createApp(services);
      rendered = render(<App />);
      await advanceTime();
    },
    async enterForeground() {
      act(() => services.lifecycle.enterForeground());
      await advanceTime();
    },
  };
}

/** Advances the fake timers, then lets the queries and renders that this starts finish. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let round = 0; round < 3; round++) await act(() => jest.advanceTimersByTimeAsync(1));
}
