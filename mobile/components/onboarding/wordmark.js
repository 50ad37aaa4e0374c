import { StyleSheet, View } from 'react-native';

import { APP_NAMES } from '../../constants/languages';
import { SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/use-translation';
import { Text } from '../ui/text';

/** The app's name in both scripts, with its tagline. */
export const Wordmark = () => {
  const { t } = useTranslation();
  return (
    <View style={styles.wordmark}>
      <Text variant="display" color="onCover" allowFontScaling={false} style={styles.amharicName}>
        {APP_NAMES.am}
      </Text>
      <Text variant="title" color="onCover" isVerbatim>
        {APP_NAMES.en}
      </Text>
      <Text color="onCover" style={styles.tagline}>
        {t('onboarding.tagline')}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  wordmark: { flexGrow: 1, justifyContent: 'flex-end', padding: SPACING.xxl, paddingTop: SPACING.sm },
  amharicName: { fontSize: 64, lineHeight: 84, marginBottom: -SPACING.sm },
  // Both languages get two lines, so that choosing one does not move the screen.
  tagline: { maxWidth: 270, minHeight: 48, marginTop: SPACING.xs },
});
