import { launchImageLibraryAsync, VideoExportPreset } from 'expo-image-picker';

/** Lets the user choose a video. Resolves with `{ uri, durationSec }`, or null if they cancel. */
export const pickVideo = async () => {
  // The preset makes iOS export an MP4 instead of a QuickTime file.
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'videos',
    videoExportPreset: VideoExportPreset.H264_960x540,
  });
  return assets && { uri: assets[0].uri, durationSec: Math.max(1, Math.round(assets[0].duration / 1000)) };
};
