import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApiClient, useRuntime } from './use-runtime';
import { addClip, fetchClips, removeClip, retitleClip } from '../services/clip-service';

export const useClips = () => {
  const client = useApiClient();
  return useQuery({ queryKey: ['clips'], queryFn: ({ signal }) => fetchClips(client, signal) });
};

const useClipMutation = (mutationFn) => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () =>
      Promise.all(['clips', 'moderation'].map((key) => queryClient.invalidateQueries({ queryKey: [key] }))),
  });
};

/** Saves the titles of `clip`: a stored one with an `id`, or a picked video with `uri` and `durationSec`. */
export const useSaveClip = (clip) => {
  const runtime = useRuntime();
  return useClipMutation((titles) =>
    clip.id ? retitleClip(runtime.apiClient, clip.id, titles) : addClip(runtime, { ...clip, ...titles }),
  );
};

export const useRemoveClip = (clip) => {
  const client = useApiClient();
  return useClipMutation(() => removeClip(client, clip.id));
};
