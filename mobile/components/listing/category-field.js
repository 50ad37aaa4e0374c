import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldGroup } from './field-group';
import { CATEGORIES, CATEGORY_IDS } from '../../constants/categories';
import { SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/use-translation';
import { Chip } from '../ui/chip';

export const CategoryField = ({ control }) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name: 'category',
    rules: { required: t('owner.field.categoryRequired') },
  });
  return (
    <FieldGroup label={t('owner.field.category')} error={fieldState.error?.message}>
      <View style={styles.chips}>
        {CATEGORY_IDS.map((category) => (
          <Chip
            key={category}
            icon={CATEGORIES[category].icon}
            label={t(`common.category.${category}`)}
            isSelected={category === field.value}
            onPress={() => field.onChange(category)}
          />
        ))}
      </View>
    </FieldGroup>
  );
};

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
