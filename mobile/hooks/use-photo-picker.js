import { useRoute } from '@react-navigation/native';
import * as ImagePicker from 'expo-image-picker';
import { useEffect, useState } from 'react';

import { useAppStore } from './use-runtime';

/**
 * Opens the camera or the photo library, and queues at most `remainingCount` photos for the crop step.
 * The library is the system's own picker, which needs no permission.
 */
export const usePhotoPicker = (remainingCount) => {
  const { name, params } = useRoute();
  const { recoveredUris, clearRecoveredUris, setSourceRoute } = useAppStore('photoPicker', (store) => store);
  const [queue, setQueue] = useState({ uris: recoveredUris.slice(0, remainingCount), index: 0 });
  const [problem, setProblem] = useState(null);
  useEffect(() => {
    clearRecoveredUris();
  }, [clearRecoveredUris]);

  const pickPhotos = async (launchPicker) => {
    setProblem(null);
    try {
      await setSourceRoute({ name, params });
      const { assets } = await launchPicker();
      setQueue({ uris: (assets ?? []).slice(0, remainingCount).map((asset) => asset.uri), index: 0 });
    } catch {
      setProblem('pickerFailed');
    } finally {
      setSourceRoute(null);
    }
  };

  const openCamera = async () => {
    const { granted, canAskAgain } = await ImagePicker.requestCameraPermissionsAsync();
    if (granted) await pickPhotos(() => ImagePicker.launchCameraAsync({ mediaTypes: 'images' }));
    else setProblem(canAskAgain ? 'cameraDenied' : 'cameraBlocked');
  };

  const openLibrary = () =>
    pickPhotos(() =>
      ImagePicker.launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: remainingCount > 1,
        selectionLimit: remainingCount,
        orderedSelection: true,
      }),
    );

  return {
    openCamera,
    openLibrary,
    /** @type {'cameraDenied' | 'cameraBlocked' | 'pickerFailed' | null} */
    problem,
    /** `uris[index]` is the photo to crop now. It is undefined when none is left. */
    queue,
    advanceQueue: () => setQueue(({ uris, index }) => ({ uris, index: index + 1 })),
    clearQueue: () => setQueue({ uris: [], index: 0 }),
  };
};
