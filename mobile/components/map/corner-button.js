import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHADOW, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { IconButton } from '../ui/icon-button';

/** A round button beside the Map tab's switch. `side` is 'left' or 'right'. */
export const CornerButton = ({ side, ...props }) => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <IconButton
      size={20}
      style={[
        styles.button,
        {
          [side]: SPACING.md,
          top: insets.top + SPACING.md,
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  button: { ...SHADOW, position: 'absolute', borderWidth: 1 },
});
