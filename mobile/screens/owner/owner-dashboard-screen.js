import { AccountGate } from '../../components/account/account-gate';
import { OwnedPlaces } from '../../components/owner/owned-places';
import { QueryView } from '../../components/ui/query-view';
import { Screen } from '../../components/ui/screen';
import { SkeletonMenu } from '../../components/ui/skeleton-menu';
import { StateView } from '../../components/ui/state-view';
import { useOwnedPlaces } from '../../hooks/use-owner';
import { useTranslation } from '../../hooks/use-translation';

export const OwnerDashboardScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const query = useOwnedPlaces();

  const renderPlaces = (ownedPlaces) =>
    ownedPlaces.length > 0 ? (
      <OwnedPlaces
        ownedPlaces={ownedPlaces}
        selectedId={route.params?.placeId}
        onSelect={(placeId) => navigation.setParams({ placeId })}
      />
    ) : (
      <StateView
        icon="storefront-outline"
        title={t('owner.empty.noPlaces.title')}
        message={t('owner.empty.noPlaces.message')}
        action={{
          label: t('owner.findPlace'),
          icon: 'search',
          onPress: () => navigation.popTo('Tabs', { screen: 'Search' }),
        }}
        secondaryAction={{ label: t('claim.add.title'), onPress: () => navigation.push('AddPlace') }}
      />
    );
  return (
    <Screen title={t('owner.title')}>
      <AccountGate>
        <QueryView query={query} skeleton={<SkeletonMenu />}>
          {renderPlaces}
        </QueryView>
      </AccountGate>
    </Screen>
  );
};
