const resolveWithWorklets = require('react-native-worklets/jest/resolver');

/** Resolves draggable-flatlist to its source, as Metro does, so that Babel compiles its worklets. */
module.exports = (request, options) =>
  resolveWithWorklets(request, {
    ...options,
    packageFilter: (manifest) =>
      manifest.name === 'react-native-draggable-flatlist'
        ? { ...manifest, main: manifest['react-native'] }
        : manifest,
  });
