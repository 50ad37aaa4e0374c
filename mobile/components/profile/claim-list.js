import { useMyClaims } from '../../hooks/use-claims';
import { useTranslation } from '../../hooks/use-translation';
import { ClaimRow } from '../claim/claim-row';
import { Divider } from '../ui/divider';
import { PagedList } from '../ui/paged-list';
import { QueryView } from '../ui/query-view';
import { StateView } from '../ui/state-view';

export const ClaimList = () => {
  const { t } = useTranslation();
  const query = useMyClaims();
  return (
    <QueryView query={query}>
      {(claims) =>
        claims.length > 0 ? (
          <PagedList
            query={query}
            renderItem={({ item }) => <ClaimRow claim={item} />}
            ItemSeparatorComponent={Divider}
          />
        ) : (
          <StateView
            icon="storefront-outline"
            title={t('profile.claims.emptyTitle')}
            message={t('profile.claims.emptyMessage')}
          />
        )
      }
    </QueryView>
  );
};
