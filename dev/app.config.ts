import type { ExpoConfig } from 'expo/config';

import appJson from '../app.json';

/** Paths in app.json are relative to the repository root, one level above this project. */
function rebasePath(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? value.replace(/^\.\//, '../') : value;
}

const production: ExpoConfig = JSON.parse(JSON.stringify(appJson.expo), rebasePath);

const development: ExpoConfig = {
  ...production,
  platforms: ['ios', 'android', 'web'],
  // Separate identifiers keep a development build away from the data of an installed release.
  ios: { ...production.ios, bundleIdentifier: `${production.ios?.bundleIdentifier}.dev` },
  android: {
    ...production.android,
    package: `${production.android?.package}.dev`,
    // A development build loads its bundle from Metro.
    blockedPermissions: production.android?.blockedPermissions?.filter(
      (permission) => permission !== 'android.permission.INTERNET',
    ),
  },
  web: { bundler: 'metro', output: 'single', favicon: './favicon.png' },
};

export default development;
