import { StyleSheet } from 'react-native';

import { SCREEN_MARGIN } from '../../constants/theme';
import { usePlaceActions } from '../../hooks/use-place-actions';
import { useTranslation } from '../../hooks/use-translation';
import { MiniMap } from '../map/mini-map';
import { Touchable } from '../ui/touchable';

/** The mini map, which opens the phone's maps app. */
export const PlaceMap = ({ place }) => {
  const { t } = useTranslation();
  const { openInMaps } = usePlaceActions(place);
  return (
    <Touchable aria-label={t('place.openInMaps')} style={styles.map} onPress={openInMaps}>
      <MiniMap place={place} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  map: { marginHorizontal: SCREEN_MARGIN },
});
