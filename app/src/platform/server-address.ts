import Constants from 'expo-constants';

// In development the server runs on the computer that serves the bundle.
const developmentHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';

export const serverUrl: string =
  process.env.EXPO_PUBLIC_SERVER_URL ?? `http://${developmentHost}:8080`;
