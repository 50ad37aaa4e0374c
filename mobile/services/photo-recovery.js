import { getPendingResultAsync } from 'expo-image-picker';

/** If the previous process ended with the picker open, reopens its screen with the picked photos. */
export const startPhotoRecovery = ({ adapters, navigationRef, stores }) => {
  const recoverPhotos = async () => {
    const { sourceRoute } = stores.photoPicker.getState();
    if (!sourceRoute) return;
    const result = await getPendingResultAsync().catch(adapters.crashReporter.report);
    const recoveredUris = result?.assets?.map((asset) => asset.uri) ?? [];
    stores.photoPicker.setState({ sourceRoute: null, recoveredUris });
    navigationRef.navigate(sourceRoute.name, sourceRoute.params);
  };
  if (navigationRef.isReady()) recoverPhotos();
  return navigationRef.addListener('ready', recoverPhotos);
};
