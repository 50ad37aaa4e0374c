import { ModeratorGate } from '../../components/moderation/moderator-gate';
import { PlaceTools } from '../../components/moderation/place-tools';
import { QueryView } from '../../components/ui/query-view';
import { Screen } from '../../components/ui/screen';
import { SkeletonMenu } from '../../components/ui/skeleton-menu';
import { usePlace } from '../../hooks/use-places';
import { useTranslation } from '../../hooks/use-translation';

export const ManagePlaceScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = usePlace(route.params.placeId);
  return (
    <Screen title={t('moderation.manage.title')}>
      <ModeratorGate>
        <QueryView query={query} skeleton={<SkeletonMenu />}>
          {(place) => <PlaceTools place={place} />}
        </QueryView>
      </ModeratorGate>
    </Screen>
  );
};
