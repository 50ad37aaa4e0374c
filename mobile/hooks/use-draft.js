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
