import { StyleSheet, View } from 'react-native';

import { Button } from './button';
import { Text } from './text';
import { SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { useTranslation } from '../../hooks/use-translation';

/** Asks at the foot of a Sheet whether to drop its text. iOS cannot show a second modal for the question. */
export const DiscardPrompt = ({ onDiscard, onCancel }) => {
  const { colors } = useTheme();
  const { t } = useTranslation();
  return (
    <View style={[styles.prompt, { borderColor: colors.border }]}>
      <Text variant="bodyStrong" role="alert">
        {t('common.discard.title')}
      </Text>
      <View style={styles.actions}>
        <Button
          variant="outline"
          label={t('common.discard.cancel')}
          style={styles.action}
          onPress={onCancel}
        />
        <Button
          variant="danger"
          label={t('common.discard.confirm')}
          style={styles.action}
          onPress={onDiscard}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  prompt: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.md, borderTopWidth: 1 },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  action: { flex: 1 },
});
