import * as SecureStore from 'expo-secure-store';

const THIS_DEVICE = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const secrets = {
  get: (key) => SecureStore.getItemAsync(key, THIS_DEVICE),
  set: (key, value) => SecureStore.setItemAsync(key, value, THIS_DEVICE),
  remove: (key) => SecureStore.deleteItemAsync(key, THIS_DEVICE),
};
