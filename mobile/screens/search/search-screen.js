import { useCallback, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { FilterBar } from '../../components/search/filter-bar';
import { OfflineResults } from '../../components/search/offline-results';
import { SearchLanding } from '../../components/search/search-landing';
import { SearchResults } from '../../components/search/search-results';
import { IconButton } from '../../components/ui/icon-button';
import { Screen } from '../../components/ui/screen';
import { SearchField } from '../../components/ui/search-field';
import { SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useAndroidBack } from '../../hooks/use-android-back';
import { useIsOffline } from '../../hooks/use-connection';
import { useAppStore } from '../../hooks/use-runtime';
import { useSearchState } from '../../hooks/use-search-state';
import { useTranslation } from '../../hooks/use-translation';

export const SearchScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const search = useSearchState(route.params);
  const { query, isActive, resetSearch } = search;
  const isOffline = useIsOffline();
  useAndroidBack(isActive, resetSearch);
  const inputRef = useRef(null);
  const addRecentSearch = useAppStore('settings', (settings) => settings.addRecentSearch);
  const rememberQuery = useCallback(() => query && addRecentSearch(query), [query, addRecentSearch]);

  useEffect(() => {
    if (route.params?.shouldFocus) inputRef.current?.focus();
  }, [route.params]);

  const renderContent = () => {
    if (isOffline) return <OfflineResults search={search} />;
    return isActive ? (
      <SearchResults search={search} onOpenPlace={rememberQuery} />
    ) : (
      <SearchLanding search={search} />
    );
  };

  const guideButton = (
    <IconButton
      icon="sparkles"
      variant="muted"
      color="primaryText"
      size={20}
      label={t('search.askGuide.title')}
      onPress={() => navigation.navigate('Guide')}
    />
  );

  return (
    <Screen isTab title={isActive ? undefined : t('common.tabs.Search')} trailing={guideButton}>
      <View style={[styles.searchRow, isActive && styles.activeSearchRow]}>
        {isActive && <IconButton icon="arrow-back" label={t('search.clearSearch')} onPress={resetSearch} />}
        <SearchField
          ref={inputRef}
          value={search.text}
          placeholder={t('search.placeholder')}
          style={styles.field}
          onChangeText={search.changeText}
          onSubmitEditing={rememberQuery}
        />
      </View>
      <FilterBar search={search} />
      <View style={styles.content}>{renderContent()}</View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.xs,
  },
  activeSearchRow: { paddingLeft: SPACING.xs, paddingTop: SPACING.md },
  field: { flex: 1 },
  content: { flex: 1 },
});
