import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand/vanilla';

import { createPersistedStore } from './persisted-store';

/**
 * @typedef {object} OutboxItem One account's unsent review of one place.
 * @property {string} id The id of a new review. Every attempt sends the same one.
 * @property {string} accountId
 * @property {import('../types/api').components['schemas']['PlaceSummary']} place
 * @property {string} [editedReviewId] The posted review that this item replaces.
 * @property {number} rating 0 until the user chooses one.
 * @property {string} text
 * @property {{ id: string, path?: string, key?: string }[]} photos An uploaded photo has a `key`.
 * @property {'draft' | 'queued' | 'refused'} status Only a queued item is sent.
 * @property {string} [refusalMessage]
 */

const getAccountDirectory = (accountId) => `outbox/${accountId}`;

const getPhotoDirectory = (accountId, photoId) => `${getAccountDirectory(accountId)}/${photoId}`;

/** Review drafts and queued reviews. They are one list, so that queueing a draft is one atomic write. */
export const createOutboxStore = ({ fileStore, crashReporter }) =>
  createPersistedStore({ name: 'outbox', version: 1 }, (set, get) => {
    const deletePhotoFiles = (accountId, photos) => {
      for (const { id } of photos) {
        fileStore.deleteDirectory(getPhotoDirectory(accountId, id)).catch(crashReporter.report);
      }
    };

    return {
      /** @type {OutboxItem[]} */
      items: [],

      getItem: (id) => get().items.find((item) => item.id === id),

      /** Copies the JPEG at `uri` out of the cache, which the system may empty, and returns it as an item's photo. */
      storePhoto: async (accountId, uri) => {
        const id = randomUUID();
        const path = `${getPhotoDirectory(accountId, id)}/photo.jpg`;
        await fileStore.copyFile(uri, path);
        return { id, path };
      },

      /** Adds `item`, or replaces the item with its id and deletes the files of the photos that it dropped. */
      saveItem: (item) => {
        const previousPhotos = get().getItem(item.id)?.photos ?? [];
        set(({ items }) => ({ items: [...items.filter(({ id }) => id !== item.id), item] }));
        const droppedPhotos = previousPhotos.filter(
          (photo) => !item.photos.some(({ id }) => id === photo.id),
        );
        deletePhotoFiles(item.accountId, droppedPhotos);
      },

      /** Does nothing if the item has been removed. */
      updateItem: (id, changes) =>
        set(({ items }) => ({
          items: items.map((item) => (item.id === id ? { ...item, ...changes } : item)),
        })),

      removeItem: (id) => {
        const removed = get().getItem(id);
        if (!removed) return;
        set(({ items }) => ({ items: items.filter((item) => item !== removed) }));
        deletePhotoFiles(removed.accountId, removed.photos);
      },

      clearAccountData: (accountId) => {
        set(({ items }) => ({ items: items.filter((item) => item.accountId !== accountId) }));
        return fileStore.deleteDirectory(getAccountDirectory(accountId));
      },
    };
  });

/** The items that are being sent. It changes with every progress event, so it is not persisted. */
export const createOutboxProgressStore = () =>
  createStore((set) => ({
    /** @type {Record<string, Record<string, number> | undefined>} The uploaded fractions, by item id and photo id. */
    progressByItemId: {},

    /** An undefined `progress` ends the item's attempt. */
    setProgress: (itemId, progress) =>
      set(({ progressByItemId }) => ({ progressByItemId: { ...progressByItemId, [itemId]: progress } })),
  }));
