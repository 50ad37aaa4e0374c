import { useRef, useState } from 'react';

import { useRuntime } from './use-runtime';
import { uploadPhoto } from '../services/media-service';

/**
 * Returns `getKeys(photos)`, which uploads the photos that have no media key and resolves with all keys.
 * It remembers each upload, so a retry sends the same keys and no photo twice.
 */
export const usePhotoUpload = () => {
  const runtime = useRuntime();
  const keyById = useRef(new Map());
  const [progressById, setProgressById] = useState({});

  const getKeys = async (photos) => {
    try {
      for (const { id, uri } of photos.filter((photo) => !photo.key && !keyById.current.has(photo.id))) {
        const onProgress = (fraction) => setProgressById({ [id]: fraction });
        keyById.current.set(id, await uploadPhoto(runtime, uri, { onProgress }));
      }
    } finally {
      setProgressById({});
    }
    return photos.map((photo) => photo.key ?? keyById.current.get(photo.id));
  };
  return { getKeys, progressById };
};
