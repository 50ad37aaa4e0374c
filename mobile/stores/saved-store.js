import { createPersistedStore } from './persisted-store';

const EMPTY_LIST = { saves: [], unsentChanges: {} };

/** Returns one account's `saves`, newest first, and its `unsentChanges`: true to save, false to unsave, by place id. */
export const selectSavedList = (state, accountId) => state.listsByAccount[accountId] ?? EMPTY_LIST;

const omitKey = (object, key) => Object.fromEntries(Object.entries(object).filter(([name]) => name !== key));

// A save made on the Place screen would otherwise store its reviews a second time.
const toSummary = ({ reviews, questions, nearby, viewer, ...summary }) => summary;

/** The list of saved places, and the current account's snapshots. services/saved-sync.js keeps both current. */
export const createSavedStore = () =>
  createPersistedStore(
    {
      name: 'saved',
      version: 1,
      partialize: ({ listsByAccount, expiredAt }) => ({ listsByAccount, expiredAt }),
    },
    (set) => {
      const updateList = (accountId, getChanges) =>
        set((state) => {
          const list = selectSavedList(state, accountId);
          return {
            listsByAccount: { ...state.listsByAccount, [accountId]: { ...list, ...getChanges(list) } },
          };
        });

      return {
        listsByAccount: {},
        /** @type {Record<string, import('../services/snapshot-files').Snapshot>} */
        snapshots: {},
        /** A snapshot that was fetched at or before this time is fetched again. */
        expiredAt: 0,

        setSaved: (accountId, place, isSaved) =>
          updateList(accountId, ({ saves, unsentChanges }) => {
            const others = saves.filter((save) => save.place.id !== place.id);
            return {
              saves: isSaved
                ? [{ place: toSummary(place), savedAt: new Date().toISOString() }, ...others]
                : others,
              unsentChanges: { ...unsentChanges, [place.id]: isSaved },
            };
          }),
        /** Keeps the change if the user reversed it while it was being sent. */
        markChangeSent: (accountId, placeId, isSaved) =>
          updateList(accountId, ({ unsentChanges }) =>
            unsentChanges[placeId] === isSaved ? { unsentChanges: omitKey(unsentChanges, placeId) } : {},
          ),
        /** Takes the server's list, except for the places with an unsent change. */
        mergeServerSaves: (accountId, serverSaves) =>
          updateList(accountId, ({ saves, unsentChanges }) => ({
            saves: [
              ...saves.filter((save) => unsentChanges[save.place.id]),
              ...serverSaves.filter((save) => !(save.place.id in unsentChanges)),
            ],
          })),
        setSnapshot: (placeId, snapshot) =>
          set(({ snapshots }) => ({
            snapshots: snapshot ? { ...snapshots, [placeId]: snapshot } : omitKey(snapshots, placeId),
          })),
        setSnapshots: (snapshots) => set({ snapshots }),
        expireSnapshots: () => set({ expiredAt: Date.now() }),
        clearAccountData: (accountId) =>
          set(({ listsByAccount }) => ({
            listsByAccount: omitKey(listsByAccount, accountId),
            snapshots: {},
          })),
      };
    },
  );
