import { StyleSheet } from 'react-native';

import { ClipPlayer } from '../../components/help/clip-player';
import { ClipSkeleton } from '../../components/help/clip-skeleton';
import { QueryView } from '../../components/ui/query-view';
import { Screen } from '../../components/ui/screen';
import { StateView } from '../../components/ui/state-view';
import { SCREEN_MARGIN } from '../../constants/theme';
import { useClips } from '../../hooks/use-clips';
import { useTranslation } from '../../hooks/use-translation';
import { getClipTitle } from '../../utils/clips';

export const ClipPlayerScreen = ({ route }) => {
  const { t, language } = useTranslation();
  const query = useClips();
  const clip = query.data?.find(({ id }) => id === route.params.clipId);
  return (
    <Screen title={clip ? getClipTitle(clip, language) : t('help.title')}>
      <QueryView query={query} skeleton={<ClipSkeleton style={styles.skeleton} />}>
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

const styles = StyleSheet.create({
  skeleton: { padding: SCREEN_MARGIN },
});
