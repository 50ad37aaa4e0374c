import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { usePosition } from './use-position';
import { useApiClient, useAppStore } from './use-runtime';
import { useUser } from './use-session';
import { askGuide, fetchGuideHistory } from '../services/guide-service';

// The key holds the user's id, so that an answer that arrives after signing out does not join a visitor's history.
const useHistoryKey = () => ['me', 'guide', useUser()?.id];

const useDeviceId = () => useAppStore('settings', (settings) => settings.deviceId);

/** Loads the conversation and the number of questions left today. */
export const useGuideHistory = () => {
  const client = useApiClient();
  const deviceId = useDeviceId();
  return useQuery({
    queryKey: useHistoryKey(),
    queryFn: ({ signal }) => fetchGuideHistory(client, deviceId, signal),
  });
};

/** Asks a question and appends its answer to the history. */
export const useAskGuide = () => {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const deviceId = useDeviceId();
  const historyKey = useHistoryKey();
  const position = usePosition();
  return useMutation({
    mutationFn: (question) => askGuide(client, { question, deviceId, ...position }),
    onMutate: () => ({ askerKey: historyKey }),
    onSuccess: ({ remainingCount, ...message }, _, { askerKey }) =>
      queryClient.setQueryData(askerKey, (history) => ({
        remainingCount,
        messages: [...(history?.messages ?? []).filter(({ id }) => id !== message.id), message],
      })),
    // The limit may be reached, or the answer may be stored although its response was lost.
    onError: () => {
      queryClient.invalidateQueries({ queryKey: historyKey });
    },
  });
};
