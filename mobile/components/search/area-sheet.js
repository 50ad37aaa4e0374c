import { useState } from 'react';

import { useIsOffline } from '../../hooks/use-connection';
import { useDebouncedValue } from '../../hooks/use-debounced-value';
import { useAreas } from '../../hooks/use-places';
import { useAppStore } from '../../hooks/use-runtime';
import { useTranslation } from '../../hooks/use-translation';
import { getName, joinDetails } from '../../utils/names';
import { listSavedAreas, matchesNames } from '../../utils/offline-search';
import { OptionRow } from '../ui/option-row';
import { QueryView } from '../ui/query-view';
import { SearchField } from '../ui/search-field';
import { Sheet } from '../ui/sheet';
import { SkeletonRows } from '../ui/skeleton-rows';
import { StateView } from '../ui/state-view';

const LEVELS = { region: 'region', city: 'city', subCity: 'sub_city' };

/** Chooses the area of the filter `name`. Offline it lists the areas of the saved places. */
export const AreaSheet = ({ name, filters, onSelect, onClose }) => {
  const { t, language } = useTranslation();
  const [text, setText] = useState('');
  const level = LEVELS[name];
  const debouncedText = useDebouncedValue(text.trim());
  const query = useAreas({
    level,
    q: debouncedText || undefined,
    region: name === 'city' ? filters.region?.id : undefined,
  });
  const isOffline = useIsOffline();
  const snapshots = useAppStore('saved', (saved) => saved.snapshots);
  const hasSnapshots = Object.keys(snapshots).length > 0;
  const savedAreas = listSavedAreas(
    Object.values(snapshots).map(({ place }) => place),
    level,
  ).filter((area) => matchesNames(text, [area.nameEn, area.nameAm]));

  const describeArea = ({ nameEn, regionEn, regionAm, placeCount }) =>
    joinDetails(
      name === 'city' && regionEn !== nameEn && getName({ nameEn: regionEn, nameAm: regionAm }, language),
      placeCount && t('common.placeCount', { count: placeCount }),
    );

  const renderAreas = (areas) => {
    if (areas.length === 0)
      return (
        <StateView
          icon="location-outline"
          title={t('search.noAreas.title')}
          message={t('search.noAreas.message')}
        />
      );
    return areas.map((area) => (
      <OptionRow
        key={area.id}
        title={getName(area, language)}
        subtitle={describeArea(area)}
        isSelected={area.id === filters[name]?.id}
        onPress={() => onSelect(area)}
      />
    ));
  };

  return (
    <Sheet
      isVisible
      isTall
      title={t(`search.filter.${name}`)}
      header={
        name !== 'subCity' && (
          <SearchField value={text} onChangeText={setText} placeholder={t('search.areaPlaceholder')} />
        )
      }
      onClose={onClose}
    >
      {text === '' && (
        <OptionRow
          title={t(`search.any.${name}`)}
          isSelected={!filters[name]}
          onPress={() => onSelect(undefined)}
        />
      )}
      {isOffline && hasSnapshots ? (
        renderAreas(savedAreas)
      ) : (
        <QueryView query={query} skeleton={<SkeletonRows hasCovers={false} />}>
          {renderAreas}
        </QueryView>
      )}
    </Sheet>
  );
};
