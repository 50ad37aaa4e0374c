import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { ClipPoster } from './clip-poster';
import { SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/use-translation';
import { formatDuration, getClipTitle } from '../../utils/clips';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { ListRow } from '../ui/list-row';
import { Touchable } from '../ui/touchable';

/** A clip in the Help list. A moderator passes `onRetitle` and `onRemove`. */
export const ClipCard = ({ clip, onRetitle, onRemove }) => {
  const navigation = useNavigation();
  const { t, language } = useTranslation();
  const buttonProps = { size: 'small', requiresConnection: true, style: styles.action };
  return (
    <Card isFlush>
      <Touchable onPress={() => navigation.navigate('ClipPlayer', { clipId: clip.id })}>
        <ClipPoster clip={clip} style={styles.poster} />
        <ListRow title={getClipTitle(clip, language)} subtitle={formatDuration(clip.durationSec)} />
      </Touchable>
      {onRetitle && (
        <View style={styles.actions}>
          <Button {...buttonProps} variant="outline" label={t('help.retitle')} onPress={onRetitle} />
          <Button {...buttonProps} variant="danger" label={t('help.remove.action')} onPress={onRemove} />
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  poster: { height: 176 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, padding: SPACING.md, paddingTop: 0 },
  action: { flexGrow: 1 },
});
