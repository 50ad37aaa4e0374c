import { useQuery } from '@tanstack/react-query';

import { usePagedQuery } from './use-paged-query';
import { useApiClient } from './use-runtime';
import { useIsModerator } from './use-session';
import { useTranslation } from './use-translation';
import { CONTENT_QUERY_KEYS, useWrite } from './use-write';
import {
  createReport,
  fetchModerationList,
  fetchQueueCounts,
  reinstateUser,
  restorePlace,
  revokeOwnership,
  sendDecision,
  setVisibility,
  suspendUser,
} from '../services/moderation-service';

const addTotal = (counts) => ({
  ...counts,
  total: Object.values(counts).reduce((sum, count) => sum + count, 0),
});

/** Returns the length of each queue and their `total`. It loads only for a moderator. */
export const useQueueCounts = () => {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['moderation', 'counts'],
    queryFn: ({ signal }) => fetchQueueCounts(apiClient, signal),
    select: addTotal,
    staleTime: 0,
    enabled: useIsModerator(),
  });
};

export const useModerationList = (list) => {
  const apiClient = useApiClient();
  return usePagedQuery({
    queryKey: ['moderation', 'list', list],
    fetchPage: (options) => fetchModerationList(apiClient, list, options),
    staleTime: 0,
  });
};

export const useReport = (target) =>
  useWrite({
    send: (client, report) => createReport(client, { ...target, ...report }),
    staleKeys: CONTENT_QUERY_KEYS,
    successMessage: useTranslation().t('moderation.report.sent'),
  });

const useModeratorWrite = (send, successMessage) =>
  useWrite({ send, successMessage, staleKeys: CONTENT_QUERY_KEYS });

/** Returns the mutations that approve and reject `item` of `queue`. `rejection` takes a justification. */
export const useDecision = (queue, { id, editedAt }) => {
  const { t } = useTranslation();
  return {
    approval: useModeratorWrite(
      (client) => sendDecision(client, queue, id, { outcome: 'approve', editedAt }),
      t('moderation.done.approved'),
    ),
    rejection: useModeratorWrite(
      (client, justification) =>
        sendDecision(client, queue, id, { outcome: 'reject', editedAt, ...justification }),
      t('moderation.done.rejected'),
    ),
  };
};

export const useHideContent = (target) =>
  useModeratorWrite(
    (client, justification) => setVisibility(client, { ...target, ...justification, isHidden: true }),
    useTranslation().t('moderation.done.hidden'),
  );

export const useRestoreContent = (target) =>
  useModeratorWrite(
    (client) => setVisibility(client, { ...target, isHidden: false }),
    useTranslation().t('moderation.done.restored'),
  );

export const useRestorePlace = (removalId) =>
  useModeratorWrite(
    (client) => restorePlace(client, removalId),
    useTranslation().t('moderation.done.placeRestored'),
  );

export const useRevokeOwnership = (placeId) =>
  useModeratorWrite(
    (client, justification) => revokeOwnership(client, placeId, justification),
    useTranslation().t('moderation.done.revoked'),
  );

export const useSuspendUser = (userId) =>
  useModeratorWrite(
    (client, justification) => suspendUser(client, userId, justification),
    useTranslation().t('moderation.done.suspended'),
  );

export const useReinstateUser = (userId) =>
  useModeratorWrite(
    (client) => reinstateUser(client, userId),
    useTranslation().t('moderation.done.reinstated'),
  );
