import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useProfileForm } from '../../hooks/use-profile-form';
import { useTranslation } from '../../hooks/use-translation';
import { DisplayNameField } from '../account/display-name-field';
import { RequestError } from '../account/request-error';
import { Button } from '../ui/button';
import { Sheet } from '../ui/sheet';
import { SheetGuard } from '../ui/sheet-guard';

/** Edits the display name. Mount it only while it is open, so that it starts from the current name. */
export const NameSheet = ({ user, onClose }) => {
  const { t } = useTranslation();
  const { control, submit, isDirty, isPending, error } = useProfileForm({
    defaultValues: { displayName: user.displayName },
    onSuccess: onClose,
  });
  return (
    <Sheet
      isVisible
      title={t('profile.name.title')}
      footer={
        <Button label={t('profile.name.save')} isLoading={isPending} requiresConnection onPress={submit} />
      }
      onClose={onClose}
    >
      <View style={styles.form}>
        <DisplayNameField control={control} autoFocus onSubmitEditing={submit} />
        <RequestError error={error} />
        <SheetGuard hasUnsentText={isDirty} />
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  form: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.md },
});
