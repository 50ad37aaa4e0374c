import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { AreaSilhouette } from './area-silhouette';
import { SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/use-translation';
import { countPlaces } from '../../utils/map/atlas';
import { searchAreas } from '../../utils/map/zone-search';
import { getName, getSecondaryName } from '../../utils/names';
import { ListRow } from '../ui/list-row';
import { StateView } from '../ui/state-view';
import { Text } from '../ui/text';

/** The zones and sub-cities that match `query`, under their regions. */
export const ZoneRows = ({ atlas, query, category, onSelect }) => {
  const { t, language } = useTranslation();
  const groups = searchAreas(atlas, query, language);
  if (groups.length === 0) {
    return <StateView icon="search" title={t('map.list.noMatch')} message={t('map.list.noMatchHint')} />;
  }

  const renderRow = (area) => (
    <ListRow
      key={area.id}
      testID="zone-row"
      leading={<AreaSilhouette area={area} size={32} />}
      title={getName(area, language)}
      subtitle={
        <Text variant="detail" color="textSecondary" isVerbatim>
          {getSecondaryName(area, language)}
        </Text>
      }
      trailing={
        <Text variant="detail" color="textSecondary">
          {t('common.placeCount', { count: countPlaces(area, category) })}
        </Text>
      }
      style={area.zoneId && styles.subCity}
      onPress={() => onSelect(area)}
    />
  );
  return groups.map(({ regionName = t('map.list.otherAreas'), areas }) => (
    <Fragment key={regionName}>
      <Text variant="detailStrong" color="primaryText" role="heading" style={styles.region}>
        {regionName}
      </Text>
      {areas.map(renderRow)}
    </Fragment>
  ));
};

const styles = StyleSheet.create({
  region: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.md },
  subCity: { paddingLeft: SCREEN_MARGIN + SPACING.xl },
});
