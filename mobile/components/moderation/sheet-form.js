import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/use-translation';
import { getErrorMessage } from '../../services/api-error';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';
import { Text } from '../ui/text';

/** The end of a step inside a Sheet: its `children`, a failed attempt's `error`, and the `submit` Button. */
export const SheetForm = ({ message, error, submit, onCancel, children }) => {
  const { t } = useTranslation();
  return (
    <View style={styles.form}>
      {Boolean(message) && (
        <Text variant="detail" color="textSecondary">
          {message}
        </Text>
      )}
      {children}
      {error && <Notice tone="error" message={getErrorMessage(error, t)} />}
      <View style={styles.buttons}>
        <Button requiresConnection {...submit} />
        {onCancel && <Button variant="outline" label={t('common.cancel')} onPress={onCancel} />}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm },
  form: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
});
