import { useMyClaims } from '../../hooks/use-claims';
import { useTranslation } from '../../hooks/use-translation';
import { ClaimRow } from '../claim/claim-row';
import { Divider } from '../ui/divider';
import { QueryList } from '../ui/query-list';

export const ClaimList = () => {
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
      }}
    />
  );
};
