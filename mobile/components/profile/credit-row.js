import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/use-translation';
import { Text } from '../ui/text';

/** One entry of constants/credits.js. */
export const CreditRow = ({ subject, credits }) => {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Text variant="bodyStrong">{t(`profile.about.credits.${subject}`)}</Text>
      {credits.map((credit) => (
        <Text key={credit} variant="detail" color="textSecondary" selectable isVerbatim>
          {credit}
        </Text>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.md },
});
