const TOKEN_KEY = 'session-token';

/** The stand-in for adapters/token-store.js. */
export const browserTokenStore = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};
