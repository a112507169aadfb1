import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: '서학',
  slug: 'seohak',
  scheme: 'seohak',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.seohak', usesAppleSignIn: true },
  android: { package: 'app.seohak' },
  web: { output: 'single', lang: 'ko' },
  experiments: { baseUrl: '/app' },
};

export default config;
