import { CATEGORY_IDS } from '../../constants/categories';
import { useTranslation } from '../../hooks/use-translation';
import { Chip } from '../ui/chip';
import { HorizontalScroll } from '../ui/horizontal-scroll';

/** `category` is undefined for all places. */
export const CategoryChips = ({ category, onChange }) => {
  const { t } = useTranslation();
  return (
    <HorizontalScroll>
      <Chip label={t('map.allPlaces')} isSelected={!category} onPress={() => onChange(undefined)} />
      {CATEGORY_IDS.map((id) => (
        <Chip
          key={id}
          label={t(`common.categories.${id}`)}
          isSelected={id === category}
          onPress={() => onChange(id)}
        />
      ))}
    </HorizontalScroll>
  );
};
