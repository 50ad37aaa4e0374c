import { useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { PhoneField } from './phone-field';
import INPUT_LIMITS from '../../constants/input-limits.json';
import { SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/use-translation';
import { Button } from '../ui/button';
import { IconButton } from '../ui/icon-button';

export const PhonesField = ({ control }) => {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'phones' });
  return (
    <View style={styles.list}>
      {fields.map(({ id }, index) => (
        <PhoneField
          key={id}
          isOptional
          control={control}
          name={`phones.${index}.number`}
          label={t(index === 0 ? 'owner.field.phone' : 'owner.field.otherPhone', { position: index + 1 })}
          trailing={
            fields.length > 1 && (
              <IconButton
                icon="close"
                size={20}
                color="textSecondary"
                label={t('owner.field.removePhone')}
                onPress={() => remove(index)}
              />
            )
          }
        />
      ))}
      {fields.length < INPUT_LIMITS.PlacePhones.maxItems && (
        <Button
          variant="text"
          size="small"
          icon="add"
          label={t('owner.field.addPhone')}
          style={styles.add}
          onPress={() => append({ number: '' })}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  add: { alignSelf: 'flex-start', marginLeft: -SPACING.md, marginVertical: -SPACING.sm },
});
