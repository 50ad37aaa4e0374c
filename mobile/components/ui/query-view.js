import { SkeletonRows } from './skeleton-rows';
import { StateView } from './state-view';
import { useConnectionProbe } from '../../hooks/use-connection';
import { useTranslation } from '../../hooks/use-translation';
import { getErrorMessage } from '../../services/api-error';

/**
 * Renders `children(data)` once `query` has data, and its loading, offline or error state until then.
 * `offline` and `notFound` override the props of those states' StateViews.
 */
export const QueryView = ({ query, skeleton = <SkeletonRows />, offline, notFound, children }) => {
  const { t } = useTranslation();
  const probeConnection = useConnectionProbe();
  const retry = { label: t('common.retry'), icon: 'refresh', variant: 'tint' };

  if (query.data !== undefined) return children(query.data);
  if (query.isPaused || query.error?.isOffline) {
    return (
      <StateView
        tone="warning"
        icon="cloud-offline-outline"
        title={t('common.offline.title')}
        message={t('common.offline.message')}
        action={{ ...retry, onPress: () => probeConnection().then(() => query.refetch()) }}
        {...offline}
      />
    );
  }
  if (query.error?.status === 404) {
    return (
      <StateView
        tone="neutral"
        icon="eye-off-outline"
        title={t('common.error.notFound')}
        message={getErrorMessage(query.error, t)}
        {...notFound}
      />
    );
  }
  // Only a link can hold a malformed id.
  if (query.error?.fields?.id) {
    return <StateView tone="neutral" icon="help-circle-outline" title={t('common.error.incompleteLink')} />;
  }
  if (query.isError && !query.isFetching) {
    return (
      <StateView
        tone="error"
        icon="alert-circle-outline"
        title={t('common.error.title')}
        message={getErrorMessage(query.error, t)}
        action={{ ...retry, onPress: () => query.refetch() }}
      />
    );
  }
  return skeleton;
};
