import { CATEGORY_IDS } from '../../constants/categories';
import { useTranslation } from '../../hooks/use-translation';
import { CategoryIcon } from '../place/category-icon';
import { OptionRow } from '../ui/option-row';
import { Sheet } from '../ui/sheet';

export const CategorySheet = ({ filters, onSelect, onClose }) => {
  const { t } = useTranslation();
  return (
    <Sheet isVisible title={t('search.filter.category')} onClose={onClose}>
      <OptionRow
        title={t('search.any.category')}
        isSelected={!filters.category}
        onPress={() => onSelect(undefined)}
      />
      {CATEGORY_IDS.map((category) => (
        <OptionRow
          key={category}
          leading={<CategoryIcon category={category} size={36} />}
          title={t(`common.categories.${category}`)}
          isSelected={category === filters.category}
          onPress={() => onSelect(category)}
        />
      ))}
    </Sheet>
  );
};
