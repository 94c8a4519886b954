import { AppState, type AppStateStatus } from 'react-native';

import { lifecycle } from './lifecycle';

function subscribe() {
  const remove = jest.fn();
  const listener = jest.fn();
  const addEventListener = jest.mocked(AppState.addEventListener).mockReturnValue({ remove });
  const unsubscribe = lifecycle.addForegroundListener(listener);
  return { listener, remove, unsubscribe, emitState: addEventListener.mock.lastCall![1] };
}

test.each<[AppStateStatus, number]>([
  ['active', 1],
  ['inactive', 0],
  ['background', 0],
])('the %s state calls the listener %i times', (state, expectedCallCount) => {
  const { listener, emitState } = subscribe();

  emitState(state);

  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});

test('unsubscribing removes the subscription', () => {
  const { remove, unsubscribe } = subscribe();

  unsubscribe();

  expect(remove).toHaveBeenCalled();
});
