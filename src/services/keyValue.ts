import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueService } from '../types/services/system';

export const keyValue: KeyValueService = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: (key) => AsyncStorage.removeItem(key),
  getAllKeys: () => AsyncStorage.getAllKeys(),
  clear: () => AsyncStorage.clear(),
};
