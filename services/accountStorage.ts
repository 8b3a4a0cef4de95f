import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '@/sync/ports';

/** Identifies whose data a device is storing. */
export interface Account {
  serverUrl: string;
  userId: string;
}

export function getAccountKey({ serverUrl, userId }: Account): string {
  return `${userId}@${serverUrl}`;
}

export function createAccountStorage(account: Account): KeyValueStorage {
  const qualifyKey = (key: string) => `${getAccountKey(account)}|${key}`;
  return {
    async readEntries(keyPrefix) {
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(qualifyKey(keyPrefix)));
      return (await AsyncStorage.multiGet(keys)).map(([key, value]) => [key.slice(qualifyKey('').length), value ?? '']);
    },
    write: (key, value) => AsyncStorage.setItem(qualifyKey(key), value),
    remove: (key) => AsyncStorage.removeItem(qualifyKey(key)),
  };
}
