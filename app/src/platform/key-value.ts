import Storage from 'expo-sqlite/kv-store';

/** Small values that the first paint needs, such as the theme. Read without waiting. */
export const settingsStorage = {
  getItem: (key: string): string | null => Storage.getItemSync(key),
  setItem: (key: string, value: string): void => {
    Storage.setItemSync(key, value);
  },
  removeItem: (key: string): void => {
    Storage.removeItemSync(key);
  },
};

/** Large JSON values that can be fetched again if they are lost. Their keys start with `cache/`. */
export const cacheStorage = {
  async read(key: string): Promise<unknown> {
    const text = await Storage.getItemAsync(key);
    return text === null ? undefined : JSON.parse(text);
  },
  write: (key: string, value: unknown): Promise<void> =>
    Storage.setItemAsync(key, JSON.stringify(value)),
  async clear(): Promise<void> {
    const keys = await Storage.getAllKeysAsync();
    await Storage.multiRemove(keys.filter((key) => key.startsWith('cache/')));
  },
};
