import { useNavigation } from '@react-navigation/native';

import { useMyClaims } from '../../hooks/use-claims';
import { useTranslation } from '../../hooks/use-translation';
import { ClaimRow } from '../claim/claim-row';
import { Divider } from '../ui/divider';
import { QueryList } from '../ui/query-list';

export const ClaimList = () => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const query = useMyClaims();
  return (
    <QueryList
      query={query}
      renderItem={({ item }) => <ClaimRow claim={item} />}
      ItemSeparatorComponent={Divider}
      empty={{
        icon: 'storefront-outline',
        title: t('profile.claims.emptyTitle'),
        message: t('profile.claims.emptyMessage'),
        action: {
          label: t('saved.findPlaces'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Search' }, { pop: true }),
        },
      }}
    />
  );
};
