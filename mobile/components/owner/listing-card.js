import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/use-translation';
import { getName, getSecondaryName } from '../../utils/names';
import { getOpeningStatus } from '../../utils/opening-hours';
import { PlaceCover } from '../place/place-cover';
import { Badge } from '../ui/badge';
import { Card } from '../ui/card';
import { Divider } from '../ui/divider';
import { ListRow } from '../ui/list-row';
import { Text } from '../ui/text';

const listMissingDetails = (place) =>
  [
    !place.description && 'description',
    place.phones.length === 0 && 'phone',
    place.photoKeys.length === 0 && 'photos',
  ].filter(Boolean);

/** An owned place with the ways to edit it, and what its listing still lacks. */
export const ListingCard = ({ place }) => {
  const navigation = useNavigation();
  const { t, language } = useTranslation();
  const openRoute = (name) => navigation.push(name, { placeId: place.id });
  const missingDetails = listMissingDetails(place).map((detail) => t(`owner.missing.${detail}`));
  const openingStatus = getOpeningStatus(place.hours);
  const hoursStatus = openingStatus?.isOpen ? 'owner.openNow' : 'owner.closedNow';

  return (
    <Card isFlush>
      <PlaceCover place={place} iconSize={36} tileSize={40} photoSize="full" style={styles.cover} />
      <View style={styles.names}>
        <Text variant="heading">{getName(place, language)}</Text>
        <Text variant="detail" color="textSecondary" isVerbatim>
          {getSecondaryName(place, language)}
        </Text>
        <View style={styles.badges}>
          <Badge tone="success" icon="shield-checkmark" label={t('owner.verified')} />
          {place.status === 'closed' && <Badge tone="error" label={t('moderation.manage.closedBadge')} />}
        </View>
      </View>
      <Divider />
      <ListRow
        icon="create-outline"
        title={t('owner.editListing')}
        subtitle={
          missingDetails.length > 0
            ? t('owner.missing.list', { details: missingDetails.join(t('owner.missing.separator')) })
            : t('owner.listingDetails')
        }
        onPress={() => openRoute('EditListing')}
      />
      <Divider />
      <ListRow
        icon="time-outline"
        title={t('owner.editHours')}
        subtitle={t(openingStatus ? hoursStatus : 'owner.hours.notSet')}
        onPress={() => openRoute('EditHours')}
      />
      <Divider />
      <ListRow icon="eye-outline" title={t('owner.viewPlace')} onPress={() => openRoute('Place')} />
    </Card>
  );
};

const styles = StyleSheet.create({
  cover: { height: 104 },
  names: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.sm },
});
