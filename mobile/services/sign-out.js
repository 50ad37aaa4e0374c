import { deleteAccountSnapshots } from './snapshot-files';

/**
 * Ends the session on this device, calls `clearAccountData` on every store, and deletes the saved places' files.
 * @param {ReturnType<import('../runtime').createRuntime>} runtime
 */
export const signOut = ({ adapters, stores }) => {
  const { accountId } = stores.session.getState();
  return Promise.all([
    ...Object.values(stores).map((store) => store.getState().clearAccountData?.(accountId)),
    deleteAccountSnapshots(adapters.fileStore, accountId),
  ]).catch(adapters.crashReporter.report);
};
