const { relayPort } = require('./relay.json');

// Expo names the Xcode project after the app's name, or "app" where that has no Latin letter.
const build = [
  'cd ../app',
  `export EXPO_PUBLIC_SERVER_URL=http://localhost:${relayPort}`,
  'npx expo prebuild --platform ios --clean',
  'xcodebuild -workspace ios/app.xcworkspace -scheme app -configuration Release -sdk iphonesimulator -derivedDataPath ios/build',
].join(' && ');

module.exports = {
  apps: {
    ios: {
      type: 'ios.app',
      binaryPath: '../app/ios/build/Build/Products/Release-iphonesimulator/app.app',
      build,
    },
  },
  devices: {
    simulator: { type: 'ios.simulator', device: { type: process.env.SIMULATOR ?? 'iPhone 16' } },
  },
  configurations: { ios: { app: 'ios', device: 'simulator' } },
  behavior: { init: { exposeGlobals: false } },
};
