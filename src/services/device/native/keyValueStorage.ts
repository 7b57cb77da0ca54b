import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import EncryptedStorage from 'react-native-encrypted-storage';
import type { KeyValueStorage } from '../keyValueStorage';

export const preferences: KeyValueStorage = createAsyncStorage('preferences');

export const secureStorage: KeyValueStorage = {
  // iOS resolves a missing key to undefined.
  getItem: async key => (await EncryptedStorage.getItem(key)) ?? null,
  setItem: (key, value) => EncryptedStorage.setItem(key, value),
  async removeItem(key) {
    // iOS rejects the removal of a missing key.
    if ((await secureStorage.getItem(key)) !== null) {
      await EncryptedStorage.removeItem(key);
    }
  },
};
