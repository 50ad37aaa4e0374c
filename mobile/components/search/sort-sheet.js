import { SORT_ICONS } from '../../constants/sort-icons';
import { useLocationRequest } from '../../hooks/use-location-request';
import { usePosition } from '../../hooks/use-position';
import { useTranslation } from '../../hooks/use-translation';
import { OptionRow } from '../ui/option-row';
import { Sheet } from '../ui/sheet';

export const SortSheet = ({ filters, onSelect, onClose }) => {
  const { t } = useTranslation();
  const position = usePosition();
  const { isGranted, requestLocation } = useLocationRequest();

  const selectSort = (sort) => {
    if (sort === 'distance' && !isGranted) requestLocation();
    onSelect(sort === 'rotation' ? undefined : sort);
  };

  return (
    <Sheet isVisible title={t('search.filter.sort')} onClose={onClose}>
      {Object.entries(SORT_ICONS).map(([sort, icon]) => (
        <OptionRow
          key={sort}
          icon={icon}
          title={t(`search.sort.${sort}`)}
          subtitle={
            sort === 'distance' && !position ? t('search.needsLocation') : t(`search.sortHint.${sort}`)
          }
          isSelected={sort === (filters.sort ?? 'rotation')}
          onPress={() => selectSort(sort)}
        />
      ))}
    </Sheet>
  );
};
