import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useRequireAccount } from '../../hooks/use-session';
import { useTranslation } from '../../hooks/use-translation';
import { getName } from '../../utils/names';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { HorizontalScroll } from '../ui/horizontal-scroll';
import { ListRow } from '../ui/list-row';
import { Photo } from '../ui/photo';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

/** The About tab: the owner's description and photos, the region, and where the record comes from. */
export const PlaceAbout = ({ place }) => {
  const navigation = useNavigation();
  const requireAccount = useRequireAccount();
  const { t, language } = useTranslation();
  const { photoKeys } = place;

  return (
    <View style={styles.about}>
      {Boolean(place.description) && (
        <Text isVerbatim style={styles.inset}>
          {place.description}
        </Text>
      )}
      {photoKeys.length > 0 && (
        <HorizontalScroll>
          {photoKeys.map((key, index) => (
            <Touchable
              key={key}
              aria-label={t('place.viewPhotos')}
              onPress={() => navigation.navigate('PhotoViewer', { photoKeys, initialIndex: index })}
            >
              <Photo mediaKey={key} style={styles.photo} />
            </Touchable>
          ))}
        </HorizontalScroll>
      )}
      <Card isFlush style={styles.inset}>
        {place.region && (
          <ListRow
            icon="map-outline"
            title={getName({ nameEn: place.region, nameAm: place.regionAm }, language)}
            subtitle={t('search.filter.region')}
          />
        )}
        <ListRow
          icon="library-outline"
          title={t(`place.source.${place.source}`)}
          subtitle={t('place.sourceTitle')}
          isVerbatim
        />
      </Card>
      <Button
        variant="outline"
        size="small"
        icon="create-outline"
        label={t('place.suggestEdit')}
        requiresConnection
        style={styles.inset}
        onPress={() => requireAccount(() => navigation.navigate('ReportPlace', { placeId: place.id }))}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  about: { gap: SPACING.md, paddingTop: SPACING.lg },
  inset: { marginHorizontal: SCREEN_MARGIN },
  photo: { width: 132, height: 100, borderRadius: RADIUS.control },
});
