import { StyleSheet, View } from 'react-native';

import { Text } from '../ui/text';

/** The label, the hint and the error of a field that is not a single text input. */
export const FieldGroup = ({ label, hint, error, children }) => (
  <View style={styles.group}>
    <Text variant="detailStrong">{label}</Text>
    {children}
    {Boolean(error || hint) && (
      <Text variant="detail" color={error ? 'errorText' : 'textSecondary'} role={error ? 'alert' : undefined}>
        {error || hint}
      </Text>
    )}
  </View>
);

const styles = StyleSheet.create({
  group: { gap: 6 },
});
