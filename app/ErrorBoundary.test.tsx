import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from './ErrorBoundary';

test('a render error shows a message, from which the app restarts', () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) throw new Error('injected failure');
    return <Text>My classes</Text>;
  }
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Back to my classes' }));

  expect(screen.getByText('My classes')).toBeOnTheScreen();
});
