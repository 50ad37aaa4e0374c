import { Pressable, StyleSheet } from 'react-native';

/** A pressable area that dims while it is pressed. Its role defaults to button. */
export const Touchable = ({ style, ...props }) => (
  <Pressable role="button" style={({ pressed }) => [style, pressed && styles.pressed]} {...props} />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
