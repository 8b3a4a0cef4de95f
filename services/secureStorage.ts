import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

/** Keeps the values out of backups, so a restored phone never shares a token or an installation code. */
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** expo-secure-store accepts only letters, digits, ".", "-" and "_" in a key. */
const encodeKey = (key: string) => key.replace(/[^\w.-]/g, '_');

export const secureStorage = {
  getItem: (key: string) => getItemAsync(encodeKey(key), OPTIONS),
  setItem: (key: string, value: string) => setItemAsync(encodeKey(key), value, OPTIONS),
  removeItem: (key: string) => deleteItemAsync(encodeKey(key), OPTIONS),
};
