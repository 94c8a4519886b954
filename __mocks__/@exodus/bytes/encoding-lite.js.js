/* global jest */
// Loads the real module without Node's `Buffer`, as on Hermes. With `Buffer` present, the module
// treats Expo's UTF-8-only `TextDecoder` as Node's and throws on import.
// Jest matches this file by its path without the last extension.
const bufferDescriptor = Object.getOwnPropertyDescriptor(globalThis, 'Buffer');
delete globalThis.Buffer;
try {
  module.exports = jest.requireActual('@exodus/bytes/encoding-lite.js');
} finally {
  Object.defineProperty(globalThis, 'Buffer', bufferDescriptor);
}
