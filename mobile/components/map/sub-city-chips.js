import { useTranslation } from '../../hooks/use-translation';
import { formatNumber } from '../../utils/format-number';
import { countPlaces, sortByPlaceCount } from '../../utils/map/atlas';
import { getName, joinDetails } from '../../utils/names';
import { Chip } from '../ui/chip';
import { HorizontalScroll } from '../ui/horizontal-scroll';

export const SubCityChips = ({ subCities, category, onSelect }) => {
  const { language } = useTranslation();

  return (
    <HorizontalScroll>
      {sortByPlaceCount(subCities, category).map((subCity) => (
        <Chip
          key={subCity.id}
          label={joinDetails(getName(subCity, language), formatNumber(countPlaces(subCity, category)))}
          onPress={() => onSelect(subCity)}
        />
      ))}
    </HorizontalScroll>
  );
};
