import { useIsOffline } from './use-connection';
import { useAppStore, useRuntime } from './use-runtime';
import { getMediaUrl } from '../utils/media-url';

const findThumbnailUri = (snapshots, mediaKey) =>
  Object.values(snapshots).find(({ thumbnailUris }) => mediaKey in thumbnailUris)?.thumbnailUris[mediaKey];

/** Returns the image source of a media key. A saved place's thumbnail also replaces the full photo offline. */
export const useMediaSource = (mediaKey, size) => {
  const { apiUrl } = useRuntime().adapters;
  const isOffline = useIsOffline();
  const localUri = useAppStore('saved', ({ snapshots }) => findThumbnailUri(snapshots, mediaKey));
  const canUseLocal = localUri && (size === 'thumbnail' || isOffline);
  return { uri: canUseLocal ? localUri : getMediaUrl(apiUrl, mediaKey, size) };
};
