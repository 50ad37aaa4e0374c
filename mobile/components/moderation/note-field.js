import { StyleSheet } from 'react-native';

import INPUT_LIMITS from '../../constants/input-limits.json';
import { FormField } from '../ui/form-field';

/** A few lines of free text that go with a report or a decision. */
export const NoteField = (props) => (
  <FormField multiline limits={INPUT_LIMITS.ModerationNote} inputStyle={styles.input} {...props} />
);

const styles = StyleSheet.create({
  input: { minHeight: 72 },
});
