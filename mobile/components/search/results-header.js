import { StyleSheet, View } from 'react-native';

import { LocationPrompt } from './location-prompt';
import { ReadingChips } from './reading-chips';
import { SORT_ICONS } from '../../constants/sort-icons';
import { SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { usePosition } from '../../hooks/use-position';
import { useTranslation } from '../../hooks/use-translation';
import { hasAreaFilter } from '../../utils/search-filters';
import { NearbyPlaces } from '../place/nearby-places';
import { Icon } from '../ui/icon';
import { Notice } from '../ui/notice';
import { SectionHeader } from '../ui/section-header';
import { Text } from '../ui/text';

// A shorter list is on the screen at once, so a nearby row would only repeat it.
const MIN_COUNT_FOR_NEARBY = 5;

export const ResultsHeader = ({ page, search }) => {
  const { t } = useTranslation();
  const position = usePosition();
  const { sort } = search.params;
  const hasNearbyRow = sort !== 'distance' && page.totalCount >= MIN_COUNT_FOR_NEARBY;
  const isBrowsingCountry =
    !page.isApproximate &&
    Boolean(search.filters.category ?? page.reading.category) &&
    !hasAreaFilter(search.filters) &&
    !page.reading.area;
  const orderNote = (
    <View style={styles.note}>
      <Icon name={SORT_ICONS[sort ?? 'rotation']} size={16} color="textSecondary" />
      <Text variant="detail" color="textSecondary" style={styles.noteText}>
        {sort ? t(`search.sort.${sort}`) : t('search.rotationNote')}
      </Text>
    </View>
  );

  return (
    <>
      <ReadingChips reading={page.reading} onRemove={search.removeReading} />
      {page.isApproximate && <Notice message={t('search.approximateNote')} style={styles.notice} />}
      {search.filters.openNow && <Notice message={t('search.openNowNote')} style={styles.notice} />}
      {!position && <LocationPrompt search={search} canOffer={hasNearbyRow && isBrowsingCountry} />}
      {hasNearbyRow && (
        <NearbyPlaces
          title={t('search.nearby')}
          action={{ label: t('search.seeAll'), onPress: () => search.setFilter('sort', 'distance') }}
          places={page.nearby}
          origin={position}
        />
      )}
      {page.totalCount > 0 && (
        <SectionHeader
          title={t('common.placeCount', { count: page.totalCount })}
          trailing={page.totalCount > 1 && orderNote}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, maxWidth: '58%' },
  noteText: { flexShrink: 1 },
  notice: { marginHorizontal: SCREEN_MARGIN, marginVertical: SPACING.xs },
});
