import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { useIsOffline } from '../../hooks/use-connection';
import { useTheme } from '../../hooks/use-theme';
import { useTranslation } from '../../hooks/use-translation';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tint: { background: 'primaryTint', foreground: 'primaryText' },
  outline: { background: 'surface', foreground: 'text', border: 'border' },
  text: { background: 'transparent', foreground: 'primaryText' },
  danger: { background: 'errorTint', foreground: 'errorText' },
};
const DISABLED = { background: 'surfaceMuted', foreground: 'textSecondary' };
const DISABLED_TEXT = { background: 'transparent', foreground: 'textSecondary' };

/** With `requiresConnection`, the button is disabled and reads "You're offline" while the app is offline. */
export const Button = ({
  label,
  icon,
  variant = 'primary',
  size = 'large',
  isLoading = false,
  isDisabled = false,
  requiresConnection = false,
  style,
  ...props
}) => {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const isBlockedOffline = useIsOffline() && requiresConnection;
  const isInactive = isDisabled || isBlockedOffline;
  const inactiveColors = variant === 'text' ? DISABLED_TEXT : DISABLED;
  const { background, foreground, border = 'transparent' } = isInactive ? inactiveColors : VARIANTS[variant];
  const iconName = isBlockedOffline ? 'cloud-offline-outline' : icon;

  return (
    <Touchable
      disabled={isInactive || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        size === 'large' ? styles.large : styles.small,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator size="small" color={colors[foreground]} />}
      {!isLoading && iconName && (
        <Icon name={iconName} size={size === 'large' ? 20 : 17} color={foreground} />
      )}
      <Text
        variant={size === 'large' ? 'bodyStrong' : 'detailStrong'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {isBlockedOffline ? t('common.offline.title') : label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  large: { minHeight: CONTROL_HEIGHT, paddingHorizontal: SPACING.lg, gap: SPACING.sm },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.md, gap: 6 },
  label: { flexShrink: 1 },
});
