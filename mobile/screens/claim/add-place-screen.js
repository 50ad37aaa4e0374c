import { useCallback } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { CategoryField } from '../../components/listing/category-field';
import { DuplicateWarning } from '../../components/listing/duplicate-warning';
import { FormScreen } from '../../components/listing/form-screen';
import { PinField } from '../../components/listing/pin-field';
import { FormField } from '../../components/ui/form-field';
import { IconButton } from '../../components/ui/icon-button';
import { Text } from '../../components/ui/text';
import INPUT_LIMITS from '../../constants/input-limits.json';
import { useSubmitSuggestion } from '../../hooks/use-listings';
import { useUser } from '../../hooks/use-session';
import { useTranslation } from '../../hooks/use-translation';

export const AddPlaceScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const user = useUser();
  const form = useForm({ defaultValues: { name: route.params?.name ?? '', category: null, position: null } });
  const { name, category, position } = useWatch({ control: form.control });
  const mutation = useSubmitSuggestion();
  const showSuggestions = useCallback(() => navigation.replace('MySuggestions'), [navigation]);

  return (
    <FormScreen
      title={t('claim.add.title')}
      trailing={
        user && (
          <IconButton
            icon="list-outline"
            label={t('claim.suggestions.title')}
            onPress={() => navigation.push('MySuggestions')}
          />
        )
      }
      form={form}
      mutation={mutation}
      submitLabel={t('moderation.correction.send')}
      onSubmit={mutation.mutate}
      onSaved={showSuggestions}
    >
      <Text color="textSecondary">{t('claim.add.message')}</Text>
      <FormField
        control={form.control}
        name="name"
        limits={INPUT_LIMITS.PlaceName}
        autoCapitalize="words"
        label={t('claim.add.name')}
        hint={t('claim.add.nameHint')}
      />
      <CategoryField control={form.control} />
      <PinField control={form.control} />
      {user && (
        <DuplicateWarning
          suggestion={{ name, category, ...position }}
          message={t('claim.add.duplicateMessage')}
        />
      )}
    </FormScreen>
  );
};
