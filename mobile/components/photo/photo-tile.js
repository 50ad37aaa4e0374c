import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { PrivatePhoto } from './private-photo';
import { ProgressBar } from './progress-bar';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { useFileUri } from '../../hooks/use-file-uri';
import { useTheme } from '../../hooks/use-theme';
import { useTranslation } from '../../hooks/use-translation';
import { Icon } from '../ui/icon';
import { Touchable } from '../ui/touchable';

/** One photo of a PhotoField. It has a remove button if it has `onRemove`. */
export const PhotoTile = ({ photo, position, progress, onRemove }) => {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const localUri = useFileUri(photo.path) ?? photo.uri;
  return (
    <View testID="photo-tile" style={[styles.tile, { backgroundColor: colors.surfaceMuted }]}>
      {localUri && <Image source={localUri} cachePolicy="memory" style={styles.photo} />}
      {!localUri && photo.key && <PrivatePhoto mediaKey={photo.key} style={styles.photo} />}
      {progress !== undefined && (
        <View style={[styles.overlay, { backgroundColor: colors.scrim }]}>
          {progress < 1 ? (
            <ProgressBar fraction={progress} style={styles.progress} />
          ) : (
            <Icon name="checkmark-circle" size={28} color="onCover" />
          )}
        </View>
      )}
      {onRemove && (
        <Touchable
          aria-label={t('review.photo.remove', { position })}
          style={styles.remove}
          onPress={onRemove}
        >
          <View style={[styles.removeBadge, { backgroundColor: colors.scrim }]}>
            <Icon name="close" size={16} color="onCover" />
          </View>
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { width: 88, height: 88, borderRadius: RADIUS.control, overflow: 'hidden' },
  photo: { flex: 1 },
  overlay: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  progress: { width: '70%' },
  remove: {
    position: 'absolute',
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    padding: SPACING.xs,
  },
  removeBadge: { padding: SPACING.xs, borderRadius: RADIUS.pill },
});
