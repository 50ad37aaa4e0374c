import { useTranslation } from '../../hooks/use-translation';
import { hasFilters } from '../../utils/search-filters';
import { StateView } from '../ui/state-view';

export const NoMatches = ({ search, message }) => {
  const { t } = useTranslation();
  const action = hasFilters(search.filters)
    ? { label: t('search.clearFilters'), onPress: search.clearFilters }
    : { label: t('search.clearSearch'), onPress: search.resetSearch };
  return <StateView icon="search" title={t('search.noMatches')} message={message} action={action} />;
};
