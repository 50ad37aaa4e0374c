import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { useTranslation } from '../../hooks/use-translation';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

/** A radio button for one entry of LANGUAGES. */
export const LanguageCard = ({ option, isSelected, onPress }) => {
  const { colors } = useTheme();
  const { t } = useTranslation();
  return (
    <Card
      isFlush
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && { borderColor: colors.primary }]}
    >
      <View
        aria-hidden
        style={[styles.initial, { backgroundColor: isSelected ? colors.primaryTint : colors.surfaceMuted }]}
      >
        <Text
          variant="bodyStrong"
          color={isSelected ? 'primaryText' : 'text'}
          allowFontScaling={false}
          isVerbatim
        >
          {option.initial}
        </Text>
      </View>
      <View style={styles.texts}>
        <Text variant="bodyStrong" accessibilityLanguage={option.code} isVerbatim>
          {option.name}
        </Text>
        <Text variant="detail" color="textSecondary">
          {t(`onboarding.language.description.${option.code}`)}
        </Text>
      </View>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'primary' : 'borderStrong'}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 70,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
  },
  initial: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  texts: { flex: 1 },
});
