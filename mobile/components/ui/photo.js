import { Image } from 'expo-image';

import { useMediaSource } from '../../hooks/use-media-source';
import { useTheme } from '../../hooks/use-theme';

/** A public photo by its media key. Lists use the default `size`, the thumbnail. */
export const Photo = ({ mediaKey, size = 'thumbnail', style, ...props }) => {
  const { colors } = useTheme();
  const source = useMediaSource(mediaKey, size);
  return (
    <Image
      source={source}
      recyclingKey={mediaKey}
      contentFit="cover"
      transition={150}
      style={[{ backgroundColor: colors.surfaceMuted }, style]}
      {...props}
    />
  );
};
