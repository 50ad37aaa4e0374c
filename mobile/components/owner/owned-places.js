import { StyleSheet } from 'react-native';

import { PlaceDashboard } from './place-dashboard';
import { SPACING } from '../../constants/theme';
import { usePlace } from '../../hooks/use-places';
import { useTranslation } from '../../hooks/use-translation';
import { getName, joinDetails } from '../../utils/names';
import { Chip } from '../ui/chip';
import { Divider } from '../ui/divider';
import { HorizontalScroll } from '../ui/horizontal-scroll';
import { QueryView } from '../ui/query-view';
import { SkeletonMenu } from '../ui/skeleton-menu';

/** The dashboard of one of `ownedPlaces`, below a chip for each if there are several. */
export const OwnedPlaces = ({ ownedPlaces, selectedId, onSelect }) => {
  const { language } = useTranslation();
  const selected = ownedPlaces.find(({ place }) => place.id === selectedId) ?? ownedPlaces[0];
  // The rating must be as recent as the reviews below it.
  const placeQuery = usePlace(selected.place.id, { staleTime: 0 });

  return (
    <>
      {ownedPlaces.length > 1 && (
        <>
          <HorizontalScroll style={styles.chips}>
            {ownedPlaces.map(({ place, unansweredCount }) => (
              <Chip
                key={place.id}
                label={joinDetails(getName(place, language), unansweredCount)}
                isSelected={place.id === selected.place.id}
                onPress={() => onSelect(place.id)}
              />
            ))}
          </HorizontalScroll>
          <Divider />
        </>
      )}
      <QueryView query={placeQuery} skeleton={<SkeletonMenu />}>
        {(place) => (
          <PlaceDashboard key={place.id} place={place} unansweredCount={selected.unansweredCount} />
        )}
      </QueryView>
    </>
  );
};

const styles = StyleSheet.create({
  chips: { marginVertical: SPACING.xs },
});
