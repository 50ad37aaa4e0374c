import { StyleSheet, View } from 'react-native';

import { AuthorLine } from './author-line';
import { Quote } from './quote';
import { SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/use-translation';
import { getAuthorName, joinDetails } from '../../utils/names';
import { PhotoStrip } from '../photo/photo-strip';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

/**
 * The content of a report case, followed by each report on it.
 * @param {{ reportCase: import('../../types/api').components['schemas']['ReportCase'] }} props
 */
export const ReportedContent = ({ reportCase }) => {
  const { t } = useTranslation();
  return (
    <>
      <AuthorLine
        author={reportCase.author}
        detail={t(`moderation.target.${reportCase.targetType}`)}
        createdAt={reportCase.createdAt}
      />
      <Quote>
        <Text isVerbatim>{reportCase.text}</Text>
      </Quote>
      <PhotoStrip isPrivate photoKeys={reportCase.photoKeys} />
      {reportCase.reports.map(({ id, reason, note, reporter }) => (
        <View key={id} style={styles.report}>
          <Icon name="flag" size={15} color="errorText" style={styles.icon} />
          <View style={styles.texts}>
            <Text variant="detailStrong">{t(`moderation.report.reason.${reason}`)}</Text>
            <Text variant="detail" color="textSecondary" isVerbatim>
              {joinDetails(getAuthorName(reporter, t), note)}
            </Text>
          </View>
        </View>
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  report: { flexDirection: 'row', gap: SPACING.sm },
  icon: { marginTop: 2 },
  texts: { flex: 1 },
});
