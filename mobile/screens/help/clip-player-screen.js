import { ClipPlayer } from '../../components/help/clip-player';
import { QueryView } from '../../components/ui/query-view';
import { Screen } from '../../components/ui/screen';
import { SkeletonRows } from '../../components/ui/skeleton-rows';
import { StateView } from '../../components/ui/state-view';
import { useClips } from '../../hooks/use-clips';
import { useTranslation } from '../../hooks/use-translation';
import { getClipTitle } from '../../utils/clips';

export const ClipPlayerScreen = ({ route }) => {
  const { t, language } = useTranslation();
  const query = useClips();
  const clip = query.data?.find(({ id }) => id === route.params.clipId);
  return (
    <Screen title={clip ? getClipTitle(clip, language) : t('help.title')}>
      <QueryView query={query} skeleton={<SkeletonRows rowCount={1} />}>
        {() =>
          clip ? (
            <ClipPlayer clip={clip} />
          ) : (
            <StateView tone="neutral" icon="eye-off-outline" title={t('common.error.notFound')} />
          )
        }
      </QueryView>
    </Screen>
  );
};
