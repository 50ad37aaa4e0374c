import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { ActivityIndicator, RefreshControl, StyleSheet, View } from 'react-native';

import { Button } from './button';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { useTranslation } from '../../hooks/use-translation';

const getItemId = (item) => item.id;

/** A FlashList of `query`, with pull to refresh and endless scroll. Wrap it in a QueryView. */
export const PagedList = ({ query, ...listProps }) => {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refresh = async () => {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  };
  const loadNextPage = () => {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) query.fetchNextPage();
  };

  return (
    <FlashList
      data={query.data}
      keyExtractor={getItemId}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing && !query.isPaused}
          onRefresh={refresh}
          colors={[colors.primary]}
          tintColor={colors.primary}
        />
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {query.isFetchingNextPage && <ActivityIndicator color={colors.primary} />}
          {query.isFetchNextPageError && !query.isFetching && (
            <Button
              variant="text"
              icon="refresh"
              label={t('common.retry')}
              onPress={() => query.fetchNextPage()}
            />
          )}
        </View>
      }
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  footer: { padding: SPACING.lg },
});
