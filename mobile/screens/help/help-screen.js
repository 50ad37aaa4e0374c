import { ClipCard } from '../../components/help/clip-card';
import { ClipSkeleton } from '../../components/help/clip-skeleton';
import { ClipTitleSheet } from '../../components/help/clip-title-sheet';
import { RemoveClipSheet } from '../../components/help/remove-clip-sheet';
import { Button } from '../../components/ui/button';
import { ListRow } from '../../components/ui/list-row';
import { QueryView } from '../../components/ui/query-view';
import { RowCard } from '../../components/ui/row-card';
import { Screen } from '../../components/ui/screen';
import { StateView } from '../../components/ui/state-view';
import { Text } from '../../components/ui/text';
import { useClipEditor } from '../../hooks/use-clip-editor';
import { useClips } from '../../hooks/use-clips';
import { useIsModerator } from '../../hooks/use-session';
import { useTranslation } from '../../hooks/use-translation';

/** The help clips. A moderator also adds, retitles and removes them here. */
export const HelpScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const query = useClips();
  const isModerator = useIsModerator();
  const { titledClip, setTitledClip, removedClip, setRemovedClip, addClip } = useClipEditor();

  const renderClips = (clips) => {
    if (clips.length === 0)
      return (
        <StateView
          icon="play-circle-outline"
          title={t('help.empty.title')}
          message={t('help.empty.message')}
        />
      );
    return clips.map((clip) => (
      <ClipCard
        key={clip.id}
        clip={clip}
        {...(isModerator && { onRetitle: () => setTitledClip(clip), onRemove: () => setRemovedClip(clip) })}
      />
    ));
  };

  return (
    <Screen
      isScrollable
      title={t('help.title')}
      footer={isModerator && <Button icon="add" label={t('help.add')} requiresConnection onPress={addClip} />}
    >
      <Text color="textSecondary">{t('help.introduction')}</Text>
      <QueryView query={query} skeleton={<ClipSkeleton />}>
        {renderClips}
      </QueryView>
      <RowCard>
        <ListRow
          icon="people-outline"
          title={t('account.rules.title')}
          onPress={() => navigation.navigate('Rules')}
        />
        <ListRow
          icon="information-circle-outline"
          title={t('profile.about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </RowCard>
      {titledClip && <ClipTitleSheet clip={titledClip} onClose={() => setTitledClip(null)} />}
      {removedClip && <RemoveClipSheet clip={removedClip} onClose={() => setRemovedClip(null)} />}
    </Screen>
  );
};
