import { useQuery } from '@tanstack/react-query';

import { useApiClient, useRuntime } from './use-runtime';
import { useWrite } from './use-write';
import { addClip, fetchClips, removeClip, retitleClip } from '../services/clip-service';

const CLIP_QUERY_KEYS = [['clips'], ['moderation']];

export const useClips = () => {
  const client = useApiClient();
  return useQuery({ queryKey: ['clips'], queryFn: ({ signal }) => fetchClips(client, signal) });
};

/** Saves the titles of `clip`: a stored one with an `id`, or a picked video with `uri` and `durationSec`. */
export const useSaveClip = (clip) => {
  const runtime = useRuntime();
  return useWrite({
    send: (client, titles) =>
      clip.id ? retitleClip(client, clip.id, titles) : addClip(runtime, { ...clip, ...titles }),
    staleKeys: CLIP_QUERY_KEYS,
  });
};

export const useRemoveClip = (clip) =>
  useWrite({ send: (client) => removeClip(client, clip.id), staleKeys: CLIP_QUERY_KEYS });
