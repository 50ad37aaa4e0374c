import { AppState } from 'react-native';

import { ApiError } from './api-error';
import { fetchPlace } from './place-service';
import { fetchSavedPlaces, savePlace, unsavePlace } from './saved-service';
import { deleteAccountSnapshots, openSnapshotFiles } from './snapshot-files';
import { selectSavedList } from '../stores/saved-store';

const MAX_SNAPSHOT_AGE_MS = 24 * 60 * 60 * 1000;
const FINAL_REFUSAL_STATUSES = [404, 422];

/** Reads the current account's snapshots from the device into the store. */
export const loadSnapshots = async ({ adapters, stores }) => {
  const { accountId } = stores.session.getState();
  const { saves } = selectSavedList(stores.saved.getState(), accountId);
  const snapshots = await Promise.all(
    saves.map(({ place }) => openSnapshotFiles(adapters, accountId, place.id).readSnapshot()),
  );
  const entries = snapshots.filter(Boolean).map((snapshot) => [snapshot.place.id, snapshot]);
  if (stores.session.getState().accountId === accountId)
    stores.saved.getState().setSnapshots(Object.fromEntries(entries));
};

/** Returns the steps of one sync. Each stops as soon as `isCurrent` returns false. */
const createSteps = ({ adapters, apiClient, queryClient, stores }, accountId, isCurrent) => {
  const getSaved = () => stores.saved.getState();
  const getList = () => selectSavedList(getSaved(), accountId);
  const isOnline = () => isCurrent() && !stores.connection.getState().isOffline;
  const hasSession = () => isCurrent() && Boolean(stores.session.getState().token);
  const canSend = () => isOnline() && hasSession();
  const openFiles = (placeId) => openSnapshotFiles(adapters, accountId, placeId);

  const loadSnapshot = async (placeId) => {
    const snapshot = await openFiles(placeId).readSnapshot();
    if (isCurrent()) getSaved().setSnapshot(placeId, snapshot);
    return snapshot;
  };

  const sendChanges = async () => {
    for (const [placeId, isSaved] of Object.entries(getList().unsentChanges)) {
      if (!canSend()) return;
      try {
        await (isSaved ? savePlace : unsavePlace)(apiClient, placeId);
      } catch (error) {
        if (!error.isRefusal || !FINAL_REFUSAL_STATUSES.includes(error.status)) continue;
        stores.toast.getState().showToast(error.userMessage, 'error');
      }
      if (isCurrent()) getSaved().markChangeSent(accountId, placeId, isSaved);
    }
  };

  const fetchList = async () => {
    if (!canSend()) return;
    const serverSaves = await fetchSavedPlaces(apiClient);
    if (isCurrent()) getSaved().mergeServerSaves(accountId, serverSaves);
  };

  /** Returns a place that is newer than `snapshot`: the one that a screen loaded, or a fresh one. */
  const findNewerPlace = async (placeId, snapshot) => {
    const fetchedAt = snapshot?.fetchedAt ?? 0;
    const { expiredAt } = getSaved();
    const loaded = queryClient.getQueryState(['place', placeId]);
    if (loaded?.data && loaded.dataUpdatedAt > Math.max(fetchedAt, expiredAt))
      return [loaded.data, loaded.dataUpdatedAt];
    const isFresh = fetchedAt > expiredAt && Date.now() - fetchedAt < MAX_SNAPSHOT_AGE_MS;
    if (!isOnline() || isFresh) return null;
    return [await fetchPlace(apiClient, placeId), Date.now()];
  };

  const refreshSnapshot = async (placeId) => {
    let snapshot = getSaved().snapshots[placeId];
    // Without a session the server sends a visitor's view, which ignores blocks and lacks the user's own review.
    const newer = hasSession() && (await findNewerPlace(placeId, snapshot));
    if (newer) {
      await openFiles(placeId).writePlace(...newer);
      snapshot = await loadSnapshot(placeId);
    }
    if (snapshot && !snapshot.isComplete && isOnline()) {
      await openFiles(placeId).downloadThumbnails(snapshot);
      await loadSnapshot(placeId);
    }
  };

  const listSavedIds = () => getList().saves.map(({ place }) => place.id);

  const deleteUnusedFiles = async () => {
    // A write that was in progress at sign-out can have recreated the account's directory.
    if (!(accountId in getSaved().listsByAccount))
      await deleteAccountSnapshots(adapters.fileStore, accountId);
    if (!isCurrent()) return;
    const savedIds = listSavedIds();
    for (const placeId of Object.keys(getSaved().snapshots).filter((id) => !savedIds.includes(id))) {
      await openFiles(placeId).deleteFiles();
      getSaved().setSnapshot(placeId, null);
    }
  };

  return { sendChanges, fetchList, listSavedIds, refreshSnapshot, deleteUnusedFiles };
};

/** Sends unsent saves, fetches the server's list and refreshes the snapshots, one sync at a time. */
export const startSavedSync = (runtime) => {
  const { adapters, queryClient, stores } = runtime;
  // restoreRuntime has loaded this account's snapshots.
  let areSnapshotsLoaded = true;
  let lastSync = Promise.resolve();
  let isQueued = false;
  let isStopped = false;

  // A failed request is repeated by the next sync. Any other failure is a fault to report.
  const reportFault = (error) => error instanceof ApiError || adapters.crashReporter.report(error);

  const runSync = async () => {
    isQueued = false;
    const { accountId } = stores.session.getState();
    if (isStopped || !accountId) return;
    const isCurrent = () => !isStopped && stores.session.getState().accountId === accountId;
    const steps = createSteps(runtime, accountId, isCurrent);
    if (!areSnapshotsLoaded) {
      areSnapshotsLoaded = true;
      await loadSnapshots(runtime);
    }
    await steps.sendChanges();
    await steps.fetchList().catch(reportFault);
    for (const placeId of steps.listSavedIds()) await steps.refreshSnapshot(placeId).catch(reportFault);
    await steps.deleteUnusedFiles();
  };

  const requestSync = () => {
    if (isQueued) return;
    isQueued = true;
    lastSync = lastSync.then(runSync).catch(reportFault);
  };

  const getList = (saved) => selectSavedList(saved, stores.session.getState().accountId);
  const hasNewChange = (current, previous) =>
    Object.entries(getList(current).unsentChanges).some(
      ([id, isSaved]) => getList(previous).unsentChanges[id] !== isSaved,
    );
  const isSavedPlaceLoaded = ({ action, query: { queryKey } }) =>
    action?.type === 'success' &&
    queryKey.length === 2 &&
    getList(stores.saved.getState()).saves.some(({ place }) => place.id === queryKey[1]);
  const applySessionChange = (current, previous) => {
    if (current.accountId !== previous.accountId) {
      stores.saved.getState().setSnapshots({});
      areSnapshotsLoaded = false;
    }
    if (current.token !== previous.token) requestSync();
  };

  const appState = AppState.addEventListener('change', (state) => state === 'active' && requestSync());
  const unsubscribeFunctions = [
    stores.saved.subscribe((current, previous) => hasNewChange(current, previous) && requestSync()),
    stores.saved.subscribe((current, previous) => current.expiredAt !== previous.expiredAt && requestSync()),
    stores.session.subscribe(applySessionChange),
    stores.connection.subscribe(({ isOffline }) => !isOffline && requestSync()),
    queryClient.getQueryCache().subscribe((event) => isSavedPlaceLoaded(event) && requestSync()),
    () => appState.remove(),
  ];
  requestSync();
  return () => {
    isStopped = true;
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
};
