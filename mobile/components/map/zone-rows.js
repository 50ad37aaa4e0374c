import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { AreaSilhouette } from './area-silhouette';
import { ZoneRow } from './zone-row';
import { SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useTowns } from '../../hooks/use-towns';
import { useTranslation } from '../../hooks/use-translation';
import { countPlaces } from '../../utils/map/atlas';
import { searchAreas } from '../../utils/map/zone-search';
import { SkeletonRows } from '../ui/skeleton-rows';
import { StateView } from '../ui/state-view';
import { Text } from '../ui/text';
import { ToneIcon } from '../ui/tone-icon';

/**
 * The zones and sub-cities that match `query`, under their regions, and then the towns.
 * `onSelect` receives the area, or a town's zone and the town.
 */
export const ZoneRows = ({ atlas, query, category, onSelect }) => {
  const { t, language } = useTranslation();
  const groups = searchAreas(atlas, query, language);
  const { towns, isSearching } = useTowns(atlas, query);
  if (groups.length === 0 && towns.length === 0) {
    if (isSearching) return <SkeletonRows rowCount={2} hasCovers={false} />;
    return <StateView icon="search" title={t('map.list.noMatch')} message={t('map.list.noMatchHint')} />;
  }

  const renderHeading = (title) => (
    <Text variant="detailStrong" color="primaryText" role="heading" style={styles.heading}>
      {title}
    </Text>
  );
  const renderArea = (area) => (
    <ZoneRow
      key={area.id}
      testID="zone-row"
      area={area}
      placeCount={countPlaces(area, category)}
      leading={<AreaSilhouette area={area} size={38} />}
      style={area.zoneId && styles.subCity}
      onPress={() => onSelect(area)}
    />
  );
  // The server counts a town's places of all categories only.
  const renderTown = (town) => (
    <ZoneRow
      key={town.id}
      testID="town-row"
      area={town}
      placeCount={category ? undefined : town.placeCount}
      leading={<ToneIcon icon="location" />}
      onPress={() => onSelect(town.zone, town)}
    />
  );
  return (
    <>
      {groups.map(({ regionName = t('map.list.otherAreas'), areas }) => (
        <Fragment key={regionName}>
          {renderHeading(regionName)}
          {areas.map(renderArea)}
        </Fragment>
      ))}
      {towns.length > 0 && renderHeading(t('map.list.towns'))}
      {towns.map(renderTown)}
    </>
  );
};

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.md },
  subCity: { paddingLeft: SCREEN_MARGIN + SPACING.xl },
});
