import { Image } from 'expo-image';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldGroup } from './field-group';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/use-translation';
import { Badge } from '../ui/badge';
import { Photo } from '../ui/photo';
import { Touchable } from '../ui/touchable';

/** Chooses the cover by moving that photo to the front of the form's `photos`. */
export const CoverField = ({ form }) => {
  const { t } = useTranslation();
  const photos = useWatch({ control: form.control, name: 'photos' });
  if (photos.length < 2) return null;

  const setCover = (cover) =>
    form.setValue('photos', [cover, ...photos.filter((photo) => photo.id !== cover.id)], {
      shouldDirty: true,
    });
  return (
    <FieldGroup label={t('owner.field.cover')}>
      <View role="radiogroup" style={styles.options}>
        {photos.map((photo, index) => (
          <Touchable
            key={photo.id}
            role="radio"
            aria-checked={index === 0}
            aria-label={t('owner.field.coverOption', { position: index + 1 })}
            onPress={() => setCover(photo)}
          >
            {photo.key ? (
              <Photo mediaKey={photo.key} style={styles.photo} />
            ) : (
              <Image source={{ uri: photo.uri }} style={styles.photo} />
            )}
            {index === 0 && (
              <Badge
                tone="success"
                icon="checkmark"
                label={t('owner.field.coverBadge')}
                style={styles.badge}
              />
            )}
          </Touchable>
        ))}
      </View>
    </FieldGroup>
  );
};

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  photo: { width: 108, height: 64, borderRadius: RADIUS.control },
  badge: { position: 'absolute', left: SPACING.xs, bottom: SPACING.xs },
});
