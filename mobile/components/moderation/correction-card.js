import { StyleSheet, View } from 'react-native';

import { AuthorLine } from './author-line';
import { DecisionButtons } from './decision-buttons';
import { QueueCard } from './queue-card';
import { Quote } from './quote';
import { CORRECTION_KIND_ICONS, REASON_CODES } from '../../constants/moderation';
import { SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/use-translation';
import { describeChanges } from '../../utils/correction-changes';
import { MiniMap } from '../map/mini-map';
import { Badge } from '../ui/badge';
import { Notice } from '../ui/notice';
import { Text } from '../ui/text';

/** @param {{ item: import('../../types/api').components['schemas']['Correction'] }} props */
export const CorrectionCard = ({ item: correction }) => {
  const translation = useTranslation();
  const { t } = translation;
  const { kind, note, place } = correction;

  return (
    <QueueCard place={place}>
      <AuthorLine author={correction.author} createdAt={correction.createdAt} />
      <View style={styles.badges}>
        <Badge
          tone="warning"
          icon={CORRECTION_KIND_ICONS[kind]}
          label={t(`moderation.correction.kind.${kind}`)}
        />
        {correction.isClaimed && (
          <Badge icon="shield-checkmark-outline" label={t('moderation.manage.hasOwner')} />
        )}
      </View>
      {describeChanges(correction, translation).map(({ field, listed, proposed }) => (
        <Quote key={field}>
          <Text variant="captionStrong" color="textSecondary">
            {t(`moderation.correction.field.${field}`)}
          </Text>
          {Boolean(listed) && (
            <Text
              variant="detail"
              color="textSecondary"
              aria-label={t('moderation.correction.listed', { value: listed })}
              isVerbatim
              style={styles.listed}
            >
              {listed}
            </Text>
          )}
          <Text variant="detailStrong" color="primaryText" isVerbatim>
            {proposed || t('moderation.correction.removed')}
          </Text>
        </Quote>
      ))}
      {correction.changes.position && <MiniMap place={{ ...place, ...correction.changes.position }} />}
      {Boolean(note) && <Text isVerbatim>{note}</Text>}
      {kind !== 'wrong' && (
        <Notice
          message={t(
            kind === 'closed' ? 'moderation.manage.closeMessage' : 'moderation.correction.removalWarning',
          )}
        />
      )}
      <DecisionButtons
        queue="corrections"
        item={correction}
        reasonCodes={REASON_CODES.correction}
        approveLabel={t(`moderation.correction.approve.${kind}`)}
      />
    </QueueCard>
  );
};

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  listed: { textDecorationLine: 'line-through' },
});
