import { FlashList } from '@shopify/flash-list';
import { ScrollView, StyleSheet } from 'react-native';

import { PlaceDetailsLine } from '../../components/place/place-details-line';
import { PlaceRow } from '../../components/place/place-row';
import { OutboxStatus } from '../../components/review/outbox-status';
import { CacheBadge } from '../../components/saved/cache-badge';
import { Screen } from '../../components/ui/screen';
import { StateView } from '../../components/ui/state-view';
import { Text } from '../../components/ui/text';
import { useSaves } from '../../hooks/use-saved-places';
import { useRequireAccount, useUser } from '../../hooks/use-session';
import { useTranslation } from '../../hooks/use-translation';

const renderSave = ({ item: { place } }) => (
  <PlaceRow
    place={place}
    details={
      <>
        <PlaceDetailsLine place={place} />
        <CacheBadge placeId={place.id} />
      </>
    }
  />
);

export const SavedScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const user = useUser();
  const requireAccount = useRequireAccount();
  const saves = useSaves();

  const findPlaces = { label: t('saved.findPlaces'), onPress: () => navigation.navigate('Search') };
  const signIn = { label: t('saved.signIn'), onPress: () => requireAccount(() => {}) };
  const outbox = <OutboxStatus />;
  const count = saves.length > 0 && (
    <Text variant="detail" color="textSecondary">
      {t('common.placeCount', { count: saves.length })}
    </Text>
  );

  return (
    <Screen isTab title={t('common.tabs.Saved')} trailing={count}>
      {saves.length > 0 ? (
        <FlashList
          data={saves}
          keyExtractor={(save) => save.place.id}
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={renderSave}
          ListFooterComponent={outbox}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.empty}>
          <StateView
            icon="bookmark-outline"
            title={t('saved.empty.title')}
            message={t('saved.empty.message')}
            action={user ? findPlaces : signIn}
            secondaryAction={user ? undefined : findPlaces}
          />
          {outbox}
        </ScrollView>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
});
