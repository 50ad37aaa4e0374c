import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CategoryCount } from './category-count';
import { CATEGORY_IDS } from '../../constants/categories';
import { SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useRequireAccount } from '../../hooks/use-session';
import { useTranslation } from '../../hooks/use-translation';
import { countPlaces } from '../../utils/map/atlas';
import { Button } from '../ui/button';
import { StateView } from '../ui/state-view';

/** In a lower window, the sheet has room for the empty state's button or its icon, and not for both. */
const MIN_HEIGHT_FOR_ICON = 740;

/** The area's count for each category, largest first. Each opens Search, after calling `onLeave`. */
export const AreaCounts = ({ area, activeCategory, onLeave }) => {
  const navigation = useNavigation();
  const requireAccount = useRequireAccount();
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { id, nameEn, nameAm, placeCounts } = area;
  const totalCount = countPlaces(area);

  const openSearch = (category) => {
    onLeave?.();
    const params = { category, [area.zoneId ? 'subCity' : 'zone']: { id, nameEn, nameAm } };
    navigation.navigate('Tabs', { screen: 'Search', params });
  };
  const addPlace = () => {
    onLeave?.();
    requireAccount(() => navigation.navigate('AddPlace'));
  };

  if (totalCount === 0) {
    return (
      <StateView
        icon={height >= MIN_HEIGHT_FOR_ICON && 'location-outline'}
        title={t('map.empty.title')}
        message={t('map.empty.message')}
        action={{ label: t('map.empty.action'), icon: 'add', variant: 'tint', onPress: addPlace }}
        style={styles.empty}
      />
    );
  }
  const categories = [...CATEGORY_IDS].sort((first, second) => placeCounts[second] - placeCounts[first]);
  return (
    <View style={styles.counts}>
      <View style={styles.grid}>
        {categories.map((category) => (
          <CategoryCount
            key={category}
            category={category}
            count={placeCounts[category]}
            isActive={category === activeCategory}
            onPress={() => openSearch(category)}
          />
        ))}
      </View>
      <Button
        label={t('map.seeAll', { count: totalCount })}
        style={styles.button}
        onPress={() => openSearch()}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  counts: { gap: SPACING.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: SCREEN_MARGIN - SPACING.sm },
  button: { marginHorizontal: SCREEN_MARGIN },
  empty: { paddingVertical: SPACING.sm },
});
