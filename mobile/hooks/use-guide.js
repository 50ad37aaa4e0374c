import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { usePosition } from './use-position';
import { useApiClient, useAppStore } from './use-runtime';
import { askGuide, fetchGuideHistory } from '../services/guide-service';

const HISTORY_KEY = ['me', 'guide'];

const useDeviceId = () => useAppStore('settings', (settings) => settings.deviceId);

/** Loads the conversation and the number of questions left today. */
export const useGuideHistory = () => {
  const client = useApiClient();
  const deviceId = useDeviceId();
  return useQuery({
    queryKey: HISTORY_KEY,
    queryFn: ({ signal }) => fetchGuideHistory(client, deviceId, signal),
  });
};

/** Asks a question and appends its answer to the history. */
export const useAskGuide = () => {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const deviceId = useDeviceId();
  const position = usePosition();
  return useMutation({
    mutationFn: (question) => askGuide(client, { question, deviceId, ...position }),
    onSuccess: ({ remainingCount, ...message }) =>
      queryClient.setQueryData(HISTORY_KEY, (history) => ({
        remainingCount,
        messages: [...(history?.messages ?? []).filter(({ id }) => id !== message.id), message],
      })),
    // The limit may be reached, or the answer may be stored although its response was lost.
    onError: () => {
      queryClient.invalidateQueries({ queryKey: HISTORY_KEY });
    },
  });
};
