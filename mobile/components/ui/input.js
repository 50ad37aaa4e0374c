import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { CONTROL_HEIGHT, RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { getFontStyle } from '../../utils/font-style';
import { hasEthiopic } from '../../utils/text';

/** The bordered text box of TextField and SearchField. `leading` and `trailing` sit inside the border. */
export const Input = ({ leading, trailing, hasError, style, inputStyle, onFocus, onBlur, ...props }) => {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { lineHeight, ...font } = getFontStyle('body', hasEthiopic(props.value || props.placeholder || ''));
  const restingBorder = isFocused ? colors.primary : colors.border;

  return (
    <View
      style={[
        styles.box,
        { backgroundColor: colors.surface, borderColor: hasError ? colors.error : restingBorder },
        style,
      ]}
    >
      {leading}
      <TextInput
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={2}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        // iOS misplaces the text of a single-line input that has a line height.
        style={[
          styles.input,
          font,
          { color: colors.text },
          props.multiline && [styles.multiline, { lineHeight }],
          inputStyle,
        ]}
        {...props}
      />
      {trailing}
    </View>
  );
};

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: RADIUS.control },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  multiline: { minHeight: 120, paddingVertical: SPACING.md, textAlignVertical: 'top' },
});
