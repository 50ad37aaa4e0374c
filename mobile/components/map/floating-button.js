import { StyleSheet } from 'react-native';

import { SHADOW } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { IconButton } from '../ui/icon-button';

/** A round button that lies on the map. */
export const FloatingButton = ({ style, ...props }) => {
  const { colors } = useTheme();
  return (
    <IconButton
      size={20}
      style={[styles.button, { backgroundColor: colors.surface, borderColor: colors.border }, style]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  button: { ...SHADOW, borderWidth: 1 },
});
