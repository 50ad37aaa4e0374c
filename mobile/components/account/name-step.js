import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { DisplayNameField } from './display-name-field';
import { RequestError } from './request-error';
import { RuleList } from './rule-list';
import { StepHeading } from './step-heading';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { useProfileForm } from '../../hooks/use-profile-form';
import { useTranslation } from '../../hooks/use-translation';
import { Button } from '../ui/button';
import { OptionRow } from '../ui/option-row';
import { Screen } from '../ui/screen';
import { Text } from '../ui/text';

/** The last step of a first sign-in: a display name, and acceptance of the community rules. */
export const NameStep = ({ user }) => {
  const { t } = useTranslation();
  const { control, submit, isPending, error } = useProfileForm({
    defaultValues: { displayName: user.displayName, acceptsRules: false },
  });
  const { field, fieldState } = useController({
    control,
    name: 'acceptsRules',
    rules: { required: t('account.rules.required') },
  });

  const footer = (
    <>
      <View>
        <OptionRow
          role="checkbox"
          title={t('account.rules.accept')}
          isSelected={field.value}
          style={styles.acceptance}
          onPress={() => field.onChange(!field.value)}
        />
        {fieldState.error && (
          <Text variant="detail" color="errorText" role="alert">
            {fieldState.error.message}
          </Text>
        )}
      </View>
      <Button label={t('account.name.finish')} isLoading={isPending} requiresConnection onPress={submit} />
    </>
  );

  return (
    <Screen title={t('account.name.header')} isScrollable footer={footer}>
      <StepHeading icon="people" title={t('account.name.title')} message={t('account.name.message')} />
      <DisplayNameField control={control} />
      <RequestError error={error} />
      <Text variant="subheading" role="heading">
        {t('account.rules.title')}
      </Text>
      <RuleList />
    </Screen>
  );
};

const styles = StyleSheet.create({
  acceptance: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 0, paddingVertical: 0 },
});
