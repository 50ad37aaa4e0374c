import { useCallback } from 'react';

import { useAppStore } from './use-runtime';
import { useAccountId } from './use-session';

/** Like useState, but kept across restarts for the current account. Setting undefined deletes the draft. */
export const useDraft = (key) => {
  const accountId = useAccountId();
  const draft = useAppStore('drafts', (store) => store.draftsByAccount[accountId]?.[key]);
  const setDraft = useAppStore('drafts', (store) => store.setDraft);
  return [draft, useCallback((value) => setDraft(accountId, key, value), [accountId, key, setDraft])];
};

/** Returns the number of the current account's drafts, which signing out would delete. */
export const useDraftCount = () => {
  const accountId = useAccountId();
  return useAppStore(
    'drafts',
    (store) => Object.values(store.draftsByAccount[accountId] ?? {}).filter(Boolean).length,
  );
};
