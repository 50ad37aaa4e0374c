import { CATEGORY_IDS } from '../../constants/categories';
import { RADIUS } from '../../constants/theme';
import { useTranslation } from '../../hooks/use-translation';
import { CategoryIcon } from '../place/category-icon';
import { OptionRow } from '../ui/option-row';
import { Sheet } from '../ui/sheet';
import { ToneIcon } from '../ui/tone-icon';

export const CategorySheet = ({ filters, onSelect, onClose }) => {
  const { t } = useTranslation();
  return (
    <Sheet isVisible title={t('search.filter.category')} onClose={onClose}>
      <OptionRow
        leading={<ToneIcon icon="search" tone="neutral" />}
        title={t('search.any.category')}
        isSelected={!filters.category}
        onPress={() => onSelect(undefined)}
      />
      {CATEGORY_IDS.map((category) => (
        <OptionRow
          key={category}
          leading={<CategoryIcon category={category} size={38} radius={RADIUS.control} />}
          title={t(`common.categories.${category}`)}
          isSelected={category === filters.category}
          onPress={() => onSelect(category)}
        />
      ))}
    </Sheet>
  );
};
