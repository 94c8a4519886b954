import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime } from './testApp';

/** Finds a control by its accessibility label, on the topmost screen that has it. */
export async function findControl(label: string | RegExp) {
  return (await screen.findAllByLabelText(label)).at(-1);
}

export async function press(label: string | RegExp) {
  fireEvent.press(await findControl(label));
  await advanceTime();
}

export async function longPress(label: string | RegExp) {
  fireEvent(await findControl(label), 'longPress');
  await advanceTime();
}

export async function fill(label: string, text: string) {
  fireEvent.changeText(await findControl(label), text);
  await advanceTime();
}

/** Opens the `DateTimeField` named `label` and picks `value` (`yyyy-MM-dd` or `HH:mm`). */
export async function pickDateTime(label: string, value: string) {
  if (!screen.queryByLabelText(`${label} picker`)) await press(new RegExp(`^${label}, `));
  await fill(`${label} picker`, value);
}

export async function swipeStudent(name: string, translationX: number, finalState = State.END) {
  const event = { translationX, velocityX: 0 };
  act(() =>
    fireGestureHandler(getByGestureTestId(`swipe ${name}`), [
      { state: State.BEGAN },
      { state: State.ACTIVE, ...event },
      { state: finalState, ...event },
    ]),
  );
  await advanceTime();
}

/** `actionName` is `activate` (a tap), `longpress`, `positive` or `negative`. */
export async function activateTile(name: string, actionName = 'activate') {
  const tile = await findControl(new RegExp(`^${name}(, \\+\\d|$)`));
  fireEvent(tile, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}
