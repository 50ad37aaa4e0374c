import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/use-translation';
import { Icon } from '../ui/icon';
import { Notice } from '../ui/notice';
import { Text } from '../ui/text';

const REFUSED_CONTENT = ['hateSpeech', 'personalData', 'ads', 'notVisited'];

/** States what a review may and may not contain. */
export const AcceptanceNote = () => {
  const { t } = useTranslation();
  return (
    <Notice
      icon="shield-checkmark-outline"
      title={t('review.note.title')}
      message={t('review.note.accepted')}
    >
      {REFUSED_CONTENT.map((name) => (
        <View key={name} style={styles.row}>
          <Icon name="close" size={16} color="errorText" />
          <Text variant="detail" style={styles.text}>
            {t(`review.note.refused.${name}`)}
          </Text>
        </View>
      ))}
      <Text variant="caption" color="textSecondary" style={styles.footnote}>
        {t('review.note.screening')}
      </Text>
    </Notice>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flex: 1 },
  footnote: { marginTop: SPACING.xs },
});
