import { useState } from 'react';
import { Keyboard } from 'react-native';

import { AreaSheet } from './area-sheet';
import { CategorySheet } from './category-sheet';
import { SortSheet } from './sort-sheet';
import { useTranslation } from '../../hooks/use-translation';
import { getName } from '../../utils/names';
import { canChooseSubCity } from '../../utils/search-filters';
import { Chip } from '../ui/chip';
import { HorizontalScroll } from '../ui/horizontal-scroll';

const SHEETS = {
  category: CategorySheet,
  city: AreaSheet,
  subCity: AreaSheet,
  region: AreaSheet,
  sort: SortSheet,
};

export const FilterBar = ({ search: { filters, params, setFilter } }) => {
  const { t, language } = useTranslation();
  const [openFilterName, setOpenFilterName] = useState(null);
  const OpenSheet = SHEETS[openFilterName];
  const getAreaName = (area) => area && getName(area, language);

  const renderChip = (name, selectedLabel) => {
    const title = t(`search.filter.${name}`);
    return (
      <Chip
        label={selectedLabel ?? title}
        aria-label={selectedLabel ? `${title}: ${selectedLabel}` : title}
        trailingIcon="chevron-down"
        isSelected={Boolean(selectedLabel)}
        onPress={() => {
          Keyboard.dismiss();
          setOpenFilterName(name);
        }}
      />
    );
  };

  return (
    <>
      <HorizontalScroll>
        {filters.zone && (
          <Chip
            isSelected
            label={getAreaName(filters.zone)}
            aria-label={t('search.removeChip', { name: getAreaName(filters.zone) })}
            trailingIcon="close"
            onPress={() => setFilter('zone', undefined)}
          />
        )}
        {renderChip('city', getAreaName(filters.city))}
        {canChooseSubCity(filters) && renderChip('subCity', getAreaName(filters.subCity))}
        {renderChip('category', filters.category && t(`common.categories.${filters.category}`))}
        <Chip
          label={t('search.filter.openNow')}
          isSelected={Boolean(filters.openNow)}
          onPress={() => setFilter('openNow', filters.openNow ? undefined : true)}
        />
        {renderChip('sort', params.sort && t(`search.sort.${params.sort}`))}
        {renderChip('region', getAreaName(filters.region))}
      </HorizontalScroll>
      {OpenSheet && (
        <OpenSheet
          name={openFilterName}
          filters={filters}
          onClose={() => setOpenFilterName(null)}
          onSelect={(value) => {
            setFilter(openFilterName, value);
            setOpenFilterName(null);
          }}
        />
      )}
    </>
  );
};
