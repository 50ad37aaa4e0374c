import { PlacePage } from '../../components/place/place-page';
import { PlaceSkeleton } from '../../components/place/place-skeleton';
import { QueryView } from '../../components/ui/query-view';
import { Screen } from '../../components/ui/screen';
import { usePlace } from '../../hooks/use-places';
import { useTranslation } from '../../hooks/use-translation';

export const PlaceScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const query = usePlace(route.params.placeId);
  if (query.data) return <PlacePage place={query.data} />;
  if (query.isFetching) return <PlaceSkeleton />;
  return (
    <Screen title={t('place.title')}>
      <QueryView
        query={query}
        offline={{ message: t('place.offlineMessage') }}
        notFound={{
          action: {
            label: t('saved.findPlaces'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Search' }),
          },
        }}
      />
    </Screen>
  );
};
