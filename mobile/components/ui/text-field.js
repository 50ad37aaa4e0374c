import { StyleSheet, View } from 'react-native';

import { Input } from './input';
import { Text } from './text';
import { SPACING } from '../../constants/theme';
import { formatNumber } from '../../utils/format-number';
import { countCharacters } from '../../utils/text';

/** A labelled input with its error or hint below it. `counterLimit` shows a character counter. */
export const TextField = ({ label, hint, error, counterLimit, style, ...inputProps }) => (
  <View style={[styles.field, style]}>
    <Text variant="detailStrong" aria-hidden>
      {label}
    </Text>
    <Input aria-label={label} hasError={Boolean(error)} {...inputProps} />
    {Boolean(error || hint || counterLimit) && (
      <View style={styles.footer}>
        <Text
          variant="detail"
          color={error ? 'errorText' : 'textSecondary'}
          role={error ? 'alert' : undefined}
          style={styles.message}
        >
          {error || hint}
        </Text>
        {counterLimit && (
          <Text variant="detail" color="textSecondary">
            {`${formatNumber(countCharacters(inputProps.value))} / ${formatNumber(counterLimit)}`}
          </Text>
        )}
      </View>
    )}
  </View>
);

const styles = StyleSheet.create({
  field: { gap: 6 },
  footer: { flexDirection: 'row', gap: SPACING.md },
  message: { flex: 1 },
});
