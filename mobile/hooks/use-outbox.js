import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useIsOffline } from './use-connection';
import { useAppStore, useRuntime } from './use-runtime';
import { useAccountId } from './use-session';

/** Returns the account's drafts and unsent reviews: all of them, or the one of `placeId`. */
export const useOutboxItems = (placeId) => {
  const accountId = useAccountId();
  const isSelected = (item) => item.accountId === accountId && (!placeId || item.place.id === placeId);
  return useAppStore(
    'outbox',
    useShallow(({ items }) => items.filter(isSelected)),
  );
};

/**
 * Returns what the outbox is doing with `item`, and while it is sending, the uploaded fraction of each photo.
 * @returns {{ state: 'draft' | 'sending' | 'offline' | 'retrying' | 'refused', progressById?: Record<string, number> }}
 */
export const useOutboxItemState = (item) => {
  const isOffline = useIsOffline();
  const progressById = useAppStore('outboxProgress', (store) => store.progressByItemId[item.id]);
  if (item.refusalMessage) return { state: 'refused' };
  if (item.status === 'draft') return { state: 'draft' };
  if (progressById) return { state: 'sending', progressById };
  return { state: isOffline ? 'offline' : 'retrying' };
};

export const useDiscardOutboxItem = () => useAppStore('outbox', (store) => store.removeItem);

/** Calls `onRemoved` when the queued review of `placeId` leaves the outbox. */
export const useQueuedItemRemoval = (placeId, onRemoved) => {
  const { outbox } = useRuntime().stores;
  const accountId = useAccountId();
  useEffect(() => {
    const findItem = ({ items }) =>
      items.find((item) => item.accountId === accountId && item.place.id === placeId);
    return outbox.subscribe((current, previous) => {
      if (findItem(previous)?.status === 'queued' && !findItem(current)) onRemoved();
    });
  }, [accountId, onRemoved, outbox, placeId]);
};
