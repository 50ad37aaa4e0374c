import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';

import { PrivatePhoto } from './private-photo';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/use-translation';
import { Photo } from '../ui/photo';
import { Touchable } from '../ui/touchable';

/** A row of thumbnails that open the photo viewer. */
export const PhotoStrip = ({ photoKeys, isPrivate = false }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const Thumbnail = isPrivate ? PrivatePhoto : Photo;
  if (photoKeys.length === 0) return null;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.strip}>
      {photoKeys.map((key, index) => (
        <Touchable
          key={key}
          aria-label={t('review.photo.position', { position: index + 1, total: photoKeys.length })}
          onPress={() => navigation.navigate('PhotoViewer', { photoKeys, initialIndex: index, isPrivate })}
        >
          <Thumbnail mediaKey={key} style={[styles.thumbnail, photoKeys.length === 1 && styles.wide]} />
        </Touchable>
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  strip: { gap: SPACING.sm },
  thumbnail: { width: 120, height: 120, borderRadius: RADIUS.control },
  wide: { width: 184 },
});
