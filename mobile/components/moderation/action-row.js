import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/use-translation';
import { formatDate, formatTime } from '../../utils/format-date';
import { getAuthorName, getName, joinDetails } from '../../utils/names';
import { Text } from '../ui/text';
import { ToneIcon } from '../ui/tone-icon';

const POSITIVE = { icon: 'checkmark', tone: 'success' };
const NEGATIVE = { icon: 'close', tone: 'error' };
const NEUTRAL = { icon: 'create-outline', tone: 'neutral' };

/** An action's kind ends in its verb, as in `claim_approved`. A verb that is not listed here is neutral. */
const STYLE_BY_VERB = {
  approved: POSITIVE,
  restored: POSITIVE,
  reopened: POSITIVE,
  reinstated: POSITIVE,
  rejected: NEGATIVE,
  revoked: NEGATIVE,
  hidden: { ...NEGATIVE, icon: 'eye-off-outline' },
  closed: { ...NEGATIVE, icon: 'lock-closed-outline' },
  suspended: { ...NEGATIVE, icon: 'ban-outline' },
};

/** @param {{ item: import('../../types/api').components['schemas']['ModerationAction'] }} props */
export const ActionRow = ({ item: action }) => {
  const { t, language } = useTranslation();
  const time = new Date(action.createdAt);
  const subject = joinDetails(
    action.place && getName(action.place, language),
    action.label,
    action.user?.displayName,
  );

  return (
    <View testID="action-row" style={styles.row}>
      <ToneIcon {...(STYLE_BY_VERB[action.kind.split('_').at(-1)] ?? NEUTRAL)} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{t(`moderation.log.${action.kind}`)}</Text>
        {[subject, action.reason].filter(Boolean).map((line) => (
          <Text key={line} variant="detail" isVerbatim>
            {line}
          </Text>
        ))}
        <View style={styles.byline}>
          <Text variant="captionStrong" color="textSecondary" isVerbatim>
            {getAuthorName(action.moderator, t)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails(
              formatDate(time, language),
              formatTime(time.getHours() * 60 + time.getMinutes(), language),
            )}
          </Text>
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.xl,
  },
  texts: { flex: 1, gap: 2 },
  byline: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
