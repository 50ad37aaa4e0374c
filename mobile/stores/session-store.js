import { createPersistedStore } from './persisted-store';

/**
 * `user` is null unless a session is active. `accountId` names the account whose drafts and saved
 * places the device shows: it outlives an expired session, and only signing out clears it.
 */
export const createSessionStore = (tokenStore) =>
  createPersistedStore(
    { name: 'session', version: 1, partialize: ({ user, accountId }) => ({ user, accountId }) },
    (set, get) => ({
      token: null,
      /** @type {import('../types/api').components['schemas']['User'] | null} */
      user: null,
      accountId: null,
      /** The action that led a visitor to sign in. */
      pendingAction: null,

      restoreToken: async () => {
        // The iOS keychain outlives an uninstall, so a token counts only beside a stored user.
        const token = get().user && (await tokenStore.readToken().catch(() => null));
        set(token ? { token } : { user: null });
      },
      startSession: async ({ token, user }) => {
        await tokenStore.writeToken(token);
        set({ token, user, accountId: user.id });
      },
      /** Ignores a response that arrives after the session of `user` has ended. */
      setUser: (user) => {
        if (get().user?.id === user.id) set({ user });
      },
      setPendingAction: (pendingAction) => set({ pendingAction }),
      endSession: async () => {
        set({ token: null, user: null });
        await tokenStore.deleteToken();
      },
      clearAccountData: async () => {
        set({ token: null, user: null, accountId: null });
        await tokenStore.deleteToken();
      },
    }),
  );
