import { FlashList } from '@shopify/flash-list';
import { ScrollView, StyleSheet } from 'react-native';

import { NoMatches } from './no-matches';
import { SPACING } from '../../constants/theme';
import { useConnectionProbe } from '../../hooks/use-connection';
import { usePosition } from '../../hooks/use-position';
import { useSaves } from '../../hooks/use-saved-places';
import { useTranslation } from '../../hooks/use-translation';
import { searchSavedPlaces, sortSavedPlaces } from '../../utils/offline-search';
import { PlaceRow } from '../place/place-row';
import { SectionHeader } from '../ui/section-header';
import { StateView } from '../ui/state-view';

/** Search while offline: the saved places that match the text and the filters. */
export const OfflineResults = ({ search }) => {
  const { t } = useTranslation();
  const probeConnection = useConnectionProbe();
  const position = usePosition();
  const savedPlaces = useSaves().map((save) => save.place);
  const places = sortSavedPlaces(searchSavedPlaces(savedPlaces, search.text, search.filters), search.params);
  const origin = search.params.sort === 'distance' ? position : undefined;

  if (places.length === 0) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.empty}
      >
        {savedPlaces.length > 0 ? (
          <NoMatches search={search} message={t('search.offline.note')} />
        ) : (
          <StateView
            tone="warning"
            icon="cloud-offline-outline"
            title={t('search.offline.emptyTitle')}
            message={t('search.offline.emptyMessage')}
            action={{ label: t('common.retry'), icon: 'refresh', variant: 'tint', onPress: probeConnection }}
          />
        )}
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={places}
      keyExtractor={(place) => place.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => <PlaceRow place={item} origin={origin} />}
      ListHeaderComponent={
        <SectionHeader
          title={t('common.placeCount', { count: places.length })}
          subtitle={t('search.offline.note')}
          style={styles.header}
        />
      }
    />
  );
};

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
  header: { paddingVertical: SPACING.sm },
});
