import * as SecureStore from 'expo-secure-store';

// Never copied to another phone by a backup.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The Keychain on iOS; on Android, preferences encrypted with a Keystore key. */
export const secretStorage = {
  getItem(key: string): string | null {
    try {
      return SecureStore.getItem(key, options);
    } catch {
      // Android can lose the key. That must mean signing in again, not a crash at every launch.
      return null;
    }
  },
  setItem(key: string, value: string): void {
    SecureStore.setItem(key, value, options);
  },
  removeItem(key: string): void {
    void SecureStore.deleteItemAsync(key, options);
  },
};
