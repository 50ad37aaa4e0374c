import { Linking, StyleSheet, View } from 'react-native';

import { CropModal } from './crop-modal';
import { PhotoTile } from './photo-tile';
import { SPACING } from '../../constants/theme';
import { usePhotoPicker } from '../../hooks/use-photo-picker';
import { useTranslation } from '../../hooks/use-translation';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';
import { Text } from '../ui/text';

/**
 * A photo has a `uri` in the cache, a `path` in the file store, or a media `key` on the server.
 * @typedef {{ id: string, uri?: string, path?: string, key?: string }} FieldPhoto
 */

/**
 * A form field for up to `maxCount` photos from the camera or the library.
 * `onAdd` receives the URI of each cropped JPEG. `progressById` maps a photo's id to its uploaded fraction.
 * @param {{ photos: FieldPhoto[] }} props
 */
export const PhotoField = ({
  label,
  hint,
  error,
  photos,
  maxCount,
  progressById,
  isDisabled,
  onAdd,
  onRemove,
}) => {
  const { t } = useTranslation();
  const remainingCount = maxCount - photos.length;
  const picker = usePhotoPicker(remainingCount);
  const sourceButton = { variant: 'tint', isDisabled, style: styles.source };

  return (
    <View style={styles.field}>
      <View style={styles.header}>
        <Text variant="detailStrong" style={styles.label}>
          {label}
        </Text>
        {maxCount > 1 && (
          <Text variant="detail" color="textSecondary">{`${photos.length} / ${maxCount}`}</Text>
        )}
      </View>
      {photos.length > 0 && (
        <View style={styles.row}>
          {photos.map((photo, index) => (
            <PhotoTile
              key={photo.id}
              photo={photo}
              position={index + 1}
              progress={progressById?.[photo.id]}
              onRemove={isDisabled ? undefined : () => onRemove(photo)}
            />
          ))}
        </View>
      )}
      {remainingCount > 0 && (
        <View style={styles.row}>
          <Button
            icon="camera-outline"
            label={t('review.photo.camera')}
            onPress={picker.openCamera}
            {...sourceButton}
          />
          <Button
            icon="images-outline"
            label={t('review.photo.library')}
            onPress={picker.openLibrary}
            {...sourceButton}
          />
        </View>
      )}
      {picker.problem && (
        <Notice tone="error" message={t(`review.photo.problem.${picker.problem}`)}>
          {picker.problem === 'cameraBlocked' && (
            <Button
              variant="outline"
              size="small"
              label={t('review.photo.openSettings')}
              style={styles.settings}
              onPress={() => Linking.openSettings()}
            />
          )}
        </Notice>
      )}
      {Boolean(error || hint) && (
        <Text
          variant="detail"
          color={error ? 'errorText' : 'textSecondary'}
          role={error ? 'alert' : undefined}
        >
          {error || hint}
        </Text>
      )}
      <CropModal picker={picker} onCropped={onAdd} />
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  header: { flexDirection: 'row', gap: SPACING.md },
  label: { flex: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  source: { flexGrow: 1, minWidth: '45%' },
  settings: { alignSelf: 'flex-start', marginTop: SPACING.sm },
});
