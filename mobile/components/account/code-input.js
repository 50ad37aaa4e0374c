import { StyleSheet, TextInput, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { useTranslation } from '../../hooks/use-translation';
import { CODE_LENGTH, extractCode } from '../../utils/sign-in-code';
import { Text } from '../ui/text';

/** One box per digit, under a single input, so that autofill, paste and screen readers see one field. */
export const CodeInput = ({ value, error, onChange }) => {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const getBorderColor = (index) => {
    if (error) return colors.error;
    return index === value.length ? colors.primary : colors.border;
  };

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[styles.box, { backgroundColor: colors.surface, borderColor: getBorderColor(index) }]}
            >
              <Text variant="title" maxFontSizeMultiplier={1.3}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={t('account.code.label')}
          value={value}
          onChangeText={(text) => onChange(extractCode(text))}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input, { color: colors.transparent }]}
        />
      </View>
      {Boolean(error) && (
        <Text variant="detail" color="errorText" role="alert">
          {error}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  boxes: { flexDirection: 'row', gap: SPACING.sm },
  box: {
    flex: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.control,
  },
  // iOS sends no touches, and so offers no paste menu, at an opacity of 0.01 or less.
  input: { opacity: 0.02 },
});
