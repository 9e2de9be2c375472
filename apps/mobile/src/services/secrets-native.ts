import * as SecureStore from 'expo-secure-store';
import { secretNames, type Secrets } from './secrets';

// iOS may start the app while the phone is locked, where the default access level throws.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const nativeSecrets: Secrets = {
  get: (name) => SecureStore.getItem(name, options),
  set: (name, value) => SecureStore.setItem(name, value, options),
  async clear() {
    await Promise.all(
      secretNames.map((name) => SecureStore.deleteItemAsync(name, options)),
    );
  },
};
