import { StyleSheet } from 'react-native';

import { Icon } from './icon';
import { Touchable } from './touchable';
import { MIN_TOUCH_SIZE, RADIUS } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';

const VARIANTS = {
  plain: { background: 'transparent', foreground: 'text' },
  muted: { background: 'surfaceMuted', foreground: 'text' },
  primary: { background: 'primary', foreground: 'onPrimary' },
  cover: { background: 'coverControl', foreground: 'onCover' },
};

/** `label` is read by screen readers. The `cover` variant lies on a photo or a pattern. */
export const IconButton = ({
  icon,
  label,
  variant = 'plain',
  color,
  size = 22,
  isDisabled,
  style,
  ...props
}) => {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[styles.button, { backgroundColor: colors[background] }, isDisabled && styles.disabled, style]}
      {...props}
    >
      <Icon name={icon} size={size} color={color ?? foreground} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
});
