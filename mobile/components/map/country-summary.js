import { StyleSheet } from 'react-native';

import { AreaCards } from './area-cards';
import { ShadeLegend } from './shade-legend';
import { SheetHeading } from './sheet-heading';
import { SCREEN_MARGIN } from '../../constants/theme';
import { useTranslation } from '../../hooks/use-translation';
import { countPlaces, rankAreas } from '../../utils/map/atlas';
import { joinDetails } from '../../utils/names';
import { Notice } from '../ui/notice';

const CARD_COUNT = 12;

export const CountrySummary = ({ atlas, category, onSelect }) => {
  const { t } = useTranslation();
  const rankedZones = rankAreas(atlas.zones, category);
  const placeCount = rankedZones.reduce((sum, zone) => sum + countPlaces(zone, category), 0);
  return (
    <>
      <SheetHeading
        title={category ? t(`common.categories.${category}`) : t('map.title')}
        subtitle={joinDetails(
          t('map.zoneCount', { count: atlas.zones.length }),
          t('common.placeCount', { count: placeCount }),
        )}
      >
        <ShadeLegend />
      </SheetHeading>
      {placeCount > 0 ? (
        <AreaCards
          key={category}
          areas={rankedZones.slice(0, CARD_COUNT)}
          category={category}
          onSelect={onSelect}
        />
      ) : (
        <Notice message={t('map.emptyCountry')} style={styles.notice} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  notice: { marginHorizontal: SCREEN_MARGIN },
});
