import { isCancel } from 'axios';

import { TRANSLATORS } from '../locales';
import { ApiError, getErrorMessage } from './api-error';
import { cacheOwnReview, invalidateReviewQueries } from './place-cache';
import { deliverReview, LostPhotoError } from './review-delivery';

const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 300_000;
const TEMPORARY_REFUSAL_STATUSES = [401, 429];

/**
 * Sends the signed-in account's queued reviews whenever the app is online. Each item has its own
 * request and its own backoff, so that none blocks another.
 * @param {ReturnType<import('../runtime').createRuntime>} runtime
 */
export const startOutbox = (runtime) => {
  const { adapters, stores } = runtime;
  const { removeItem, updateItem } = stores.outbox.getState();
  const controllersByItemId = new Map();
  const retryTimeoutsByItemId = new Map();
  const failureCountsByItemId = new Map();
  let isStopped = false;

  const getTranslator = () => TRANSLATORS[stores.settings.getState().language];

  const listSendableItems = () => {
    const { token, user } = stores.session.getState();
    if (isStopped || !token) return [];
    return stores.outbox
      .getState()
      .items.filter((item) => item.status === 'queued' && item.accountId === user.id);
  };

  const cancelRetry = (itemId) => {
    clearTimeout(retryTimeoutsByItemId.get(itemId));
    retryTimeoutsByItemId.delete(itemId);
  };

  const scheduleRetry = (itemId) => {
    const failureCount = failureCountsByItemId.get(itemId) ?? 0;
    failureCountsByItemId.set(itemId, failureCount + 1);
    const retry = () => {
      cancelRetry(itemId);
      sendItems();
    };
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    retryTimeoutsByItemId.set(itemId, setTimeout(retry, delayMs));
  };

  const recordDelivery = (item, review) => {
    cacheOwnReview(runtime, item.place.id, review);
    removeItem(item.id);
    stores.toast.getState().showToast(getTranslator()(`review.delivered.${review.status}`));
  };

  const recordFailure = (item, error) => {
    const t = getTranslator();
    if (error instanceof LostPhotoError) {
      updateItem(item.id, { status: 'refused', refusalMessage: t('review.outbox.photoLost') });
    } else if (error.isRefusal && !TEMPORARY_REFUSAL_STATUSES.includes(error.status)) {
      updateItem(item.id, { status: 'refused', refusalMessage: getErrorMessage(error, t) });
      invalidateReviewQueries(runtime, item.place.id);
    } else {
      // After a 401 the item stays queued, and is sent when its account signs in again.
      if (error.status === 401) updateItem(item.id, { refusalMessage: getErrorMessage(error, t) });
      if (!(error instanceof ApiError)) adapters.crashReporter.report(error);
      scheduleRetry(item.id);
    }
  };

  const sendItem = async (item) => {
    const controller = new AbortController();
    controllersByItemId.set(item.id, controller);
    if (item.refusalMessage) updateItem(item.id, { refusalMessage: undefined });
    try {
      const review = await deliverReview(runtime, item, controller.signal);
      if (!controller.signal.aborted) recordDelivery(item, review);
    } catch (error) {
      if (!isCancel(error)) recordFailure(item, error);
    }
    controllersByItemId.delete(item.id);
    stores.outboxProgress.getState().setProgress(item.id, undefined);
    sendItems();
  };

  // It runs on every change of the stores. Aborting at once keeps a request from going out as another account.
  const sendItems = () => {
    const items = listSendableItems();
    const isSendable = (itemId) => items.some(({ id }) => id === itemId);
    controllersByItemId.forEach((controller, itemId) => isSendable(itemId) || controller.abort());
    retryTimeoutsByItemId.forEach((_, itemId) => isSendable(itemId) || cancelRetry(itemId));
    if (stores.connection.getState().isOffline) return;
    for (const item of items) {
      if (!controllersByItemId.has(item.id) && !retryTimeoutsByItemId.has(item.id)) sendItem(item);
    }
  };

  const sendWithoutDelay = () => {
    [...retryTimeoutsByItemId.keys()].forEach(cancelRetry);
    sendItems();
  };

  const unsubscribeFunctions = [
    stores.outbox.subscribe(sendItems),
    stores.session.subscribe(sendItems),
    stores.connection.subscribe(sendWithoutDelay),
  ];
  sendItems();
  return () => {
    isStopped = true;
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    sendItems();
  };
};
