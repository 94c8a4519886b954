import type { ExpoConfig } from 'expo/config';

import appJson from '../app.json';

const production = appJson.expo as ExpoConfig;

const development: ExpoConfig = {
  ...production,
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single' },
};

export default development;
