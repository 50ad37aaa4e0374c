import { StyleSheet, View } from 'react-native';

import { Button } from './button';
import { Notice } from './notice';
import { Sheet } from './sheet';
import { Text } from './text';
import { SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/use-translation';
import { getErrorMessage } from '../../services/api-error';

/** Asks before an action. `confirm` is the props of its Button. `error` shows a failed attempt. */
export const ConfirmSheet = ({ message, confirm, cancelLabel, error, onClose, children, ...sheetProps }) => {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button {...confirm} />
      <Button variant="outline" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
    </>
  );
  return (
    <Sheet footer={footer} onClose={onClose} {...sheetProps}>
      <View style={styles.content}>
        {Boolean(message) && <Text color="textSecondary">{message}</Text>}
        {children}
        {error && <Notice tone="error" message={getErrorMessage(error, t)} />}
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.md },
});
