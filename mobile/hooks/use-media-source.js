import { getMediaUrl } from '../services/media-url';
import { useRuntime } from './use-runtime';

/** Returns the image source of a media key. */
export const useMediaSource = (mediaKey, size) => ({
  uri: getMediaUrl(useRuntime().adapters.apiUrl, mediaKey, size),
});
