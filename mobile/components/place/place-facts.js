import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { FactRow } from './fact-row';
import { OpeningHours } from './opening-hours';
import { OwnershipRow } from './ownership-row';
import { useIsOffline } from '../../hooks/use-connection';
import { usePlaceActions } from '../../hooks/use-place-actions';
import { usePosition } from '../../hooks/use-position';
import { useIsModerator, useRequireAccount } from '../../hooks/use-session';
import { useTranslation } from '../../hooks/use-translation';
import { formatDistance, getDistanceMeters } from '../../utils/distance';
import { formatPhone } from '../../utils/phone';
import { getAddress } from '../../utils/place-links';
import { Text } from '../ui/text';

/** Beyond this, the user is planning a visit and a straight-line distance says little. */
const MAX_DISTANCE_METERS = 50_000;

/** Hours, address, phones and ownership. Unknown hours invite a correction, while one can be sent. */
export const PlaceFacts = ({ place }) => {
  const navigation = useNavigation();
  const requireAccount = useRequireAccount();
  const { t, language } = useTranslation();
  const { callPhone, openInMaps } = usePlaceActions(place);
  const isModerator = useIsModerator();
  const isOffline = useIsOffline();
  const position = usePosition();
  const distanceMeters = position ? getDistanceMeters(position, place) : Infinity;
  const editRoute = place.viewer.isOwner ? 'OwnerDashboard' : 'ReportPlace';

  const renderHours = () => {
    if (place.hours?.length) return <OpeningHours hours={place.hours} />;
    if (isOffline) return null;
    return (
      <FactRow
        icon="time-outline"
        onPress={() => requireAccount(() => navigation.navigate(editRoute, { placeId: place.id }))}
      >
        {`${t('place.hours.unknown')} · `}
        <Text variant="detailStrong" color="primaryText">
          {t('place.hours.add')}
        </Text>
      </FactRow>
    );
  };

  return (
    <View>
      {place.status === 'active' && renderHours()}
      <FactRow icon="location-outline" trailingIcon="map-outline" onPress={openInMaps}>
        {getAddress(place, language)}
        {distanceMeters <= MAX_DISTANCE_METERS && (
          <Text
            variant="detail"
            color="textSecondary"
          >{`\n${t('place.distance', { distance: formatDistance(distanceMeters, t) })}`}</Text>
        )}
      </FactRow>
      {place.phones.map((phone) => (
        <FactRow key={phone} icon="call-outline" onPress={() => callPhone(phone)}>
          {formatPhone(phone)}
        </FactRow>
      ))}
      <OwnershipRow place={place} />
      {isModerator && (
        <FactRow
          icon="shield-outline"
          onPress={() => navigation.navigate('ManagePlace', { placeId: place.id })}
        >
          <Text variant="detailStrong" color="primaryText">
            {t('moderation.manage.title')}
          </Text>
        </FactRow>
      )}
    </View>
  );
};
