require('react-native-gesture-handler/jestSetup');
require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

require('fast-check').configureGlobal({ seed: 20270112, numRuns: 100 });

// Loads the real module without Node's `Buffer`, as on Hermes. With `Buffer` present, it takes
// Expo's UTF-8-only `TextDecoder` for Node's and throws on import.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const bufferDescriptor = Object.getOwnPropertyDescriptor(globalThis, 'Buffer');
  delete globalThis.Buffer;
  try {
    return jest.requireActual('@exodus/bytes/encoding-lite.js');
  } finally {
    Object.defineProperty(globalThis, 'Buffer', bufferDescriptor);
  }
});
