import type { KeyValueStorage } from '../../../src/services/device';

export function createKeyValueStorage(prefix: string): KeyValueStorage {
  return {
    getItem: async key => localStorage.getItem(`${prefix}.${key}`),
    setItem: async (key, value) =>
      localStorage.setItem(`${prefix}.${key}`, value),
    removeItem: async key => localStorage.removeItem(`${prefix}.${key}`),
  };
}
