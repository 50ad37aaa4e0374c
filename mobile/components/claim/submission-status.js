import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/use-translation';
import { formatRelativeTime } from '../../utils/format-date';
import { Badge } from '../ui/badge';
import { Text } from '../ui/text';

const STATUS_STYLES = {
  submitted: { tone: 'warning', icon: 'time-outline' },
  approved: { tone: 'success', icon: 'checkmark-circle-outline' },
  rejected: { tone: 'error', icon: 'close-circle-outline' },
};

/** The state and the age of a claim or a suggestion, with the reason for a rejection. */
export const SubmissionStatus = ({ submission }) => {
  const { t, language } = useTranslation();
  return (
    <View style={styles.status}>
      <View style={styles.line}>
        <Badge label={t(`claim.status.${submission.status}`)} {...STATUS_STYLES[submission.status]} />
        <Text variant="caption" color="textSecondary">
          {formatRelativeTime(submission.createdAt, language)}
        </Text>
      </View>
      {Boolean(submission.reason) && (
        <Text variant="detail" isVerbatim>
          {submission.reason}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  status: { gap: SPACING.xs, marginTop: SPACING.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
});
