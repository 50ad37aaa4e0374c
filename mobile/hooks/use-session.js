import { useAppStore, useRuntime } from './use-runtime';

/** @returns {import('../types/api').components['schemas']['User'] | null} null for a visitor. */
export const useUser = () => useAppStore('session', (session) => session.user);

export const useIsModerator = () => useUser()?.role === 'moderator';

/** Returns the id of the account whose data the device holds, also after its session expired. */
export const useAccountId = () => useAppStore('session', (session) => session.accountId);

/** Returns a function that runs `action` now for a member, and after signing in for a visitor. */
export const useRequireAccount = () => {
  const { navigationRef, stores } = useRuntime();
  return (action) => {
    const { user, setPendingAction } = stores.session.getState();
    if (user?.hasAcceptedRules) {
      action();
      return;
    }
    setPendingAction(action);
    navigationRef.navigate('SignIn');
  };
};
