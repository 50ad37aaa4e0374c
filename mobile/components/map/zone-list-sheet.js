import { useState } from 'react';

import { ZoneRows } from './zone-rows';
import { useTranslation } from '../../hooks/use-translation';
import { getTownCamera } from '../../utils/map/layout';
import { SearchField } from '../ui/search-field';
import { Sheet } from '../ui/sheet';

export const ZoneListSheet = ({ atlas, category, onSelect, onClose }) => {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const selectArea = (area, town) => {
    onClose();
    onSelect(area, town && getTownCamera(town));
  };
  return (
    <Sheet
      isVisible
      isTall
      title={t('map.list.title')}
      header={<SearchField value={query} placeholder={t('map.list.search')} onChangeText={setQuery} />}
      onClose={onClose}
    >
      <ZoneRows atlas={atlas} query={query} category={category} onSelect={selectArea} />
    </Sheet>
  );
};
