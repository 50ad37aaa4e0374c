import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'session-token';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Keeps the session token in the keychain or the keystore. */
export const tokenStore = {
  /** @returns {Promise<string | null>} */
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
