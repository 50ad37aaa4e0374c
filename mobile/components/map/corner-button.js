import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FloatingButton } from './floating-button';
import { SPACING } from '../../constants/theme';

/** A FloatingButton beside the Map tab's switch. `side` is 'left' or 'right'. */
export const CornerButton = ({ side, ...props }) => {
  const insets = useSafeAreaInsets();
  return (
    <FloatingButton
      style={[styles.button, { [side]: SPACING.md, top: insets.top + SPACING.md }]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  button: { position: 'absolute' },
});
