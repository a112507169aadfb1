import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.APP_ID ?? 'app.seohak';
const INK = '#16191F';

if (process.env.EAS_BUILD && !process.env.EXPO_PUBLIC_SERVER_URL?.startsWith('https://')) {
  throw new Error('Set EXPO_PUBLIC_SERVER_URL to the https:// address of your server.');
}

const config: ExpoConfig = {
  name: '서학',
  locales: {
    en: { ios: { CFBundleDisplayName: 'Seohak' }, android: { app_name: 'Seohak' } },
    ko: { ios: { CFBundleDisplayName: '서학' }, android: { app_name: '서학' } },
  },
  slug: 'seohak',
  // Google's sign-in returns to a scheme named after the app's id.
  scheme: ['seohak', APP_ID],
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: INK,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', lang: 'ko' },
  plugins: [
    'expo-apple-authentication',
    ['expo-localization', { supportedLocales: ['ko', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/icon-rounded.png',
        imageWidth: 112,
        backgroundColor: '#F3F4F7',
        dark: { backgroundColor: '#0E1013' },
      },
    ],
    'expo-web-browser',
  ],
  // Only the web export sets this: on a phone it would also move the bundle's assets.
  experiments: { baseUrl: process.env.WEB_BASE_PATH },
};

export default config;
