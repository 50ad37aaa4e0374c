import { useMemo } from 'react';

import { useAppStore, useRuntime } from '../../hooks/use-runtime';
import { getMediaUrl } from '../../utils/media-url';
import { Photo } from '../ui/photo';

/** A photo that only its uploader and moderators can read. It is never cached on disk. */
export const PrivatePhoto = ({ mediaKey, size = 'thumbnail', ...props }) => {
  const { apiUrl } = useRuntime().adapters;
  const token = useAppStore('session', (session) => session.token);
  const source = useMemo(
    () => ({ uri: getMediaUrl(apiUrl, mediaKey, size), headers: { Authorization: `Bearer ${token}` } }),
    [apiUrl, mediaKey, size, token],
  );
  return <Photo mediaKey={mediaKey} source={source} cachePolicy="memory" {...props} />;
};
