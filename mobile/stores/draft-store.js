import { createPersistedStore } from './persisted-store';

/** Unsent form values, by account id and then by key. */
export const createDraftStore = () =>
  createPersistedStore({ name: 'drafts', version: 1 }, (set) => ({
    draftsByAccount: {},

    /** An undefined `value` deletes the draft. */
    setDraft: (accountId, key, value) =>
      set(({ draftsByAccount }) => ({
        draftsByAccount: { ...draftsByAccount, [accountId]: { ...draftsByAccount[accountId], [key]: value } },
      })),
    clearAccountData: (accountId) =>
      set(({ draftsByAccount }) => ({ draftsByAccount: { ...draftsByAccount, [accountId]: undefined } })),
  }));
