import { CategoryPin } from './category-pin';
import { ClusterBubble } from './cluster-bubble';
import { MapLabel } from './map-label';
import { formatNumber } from '../../utils/format-number';
import { countPlaces, sortByPlaceCount } from '../../utils/map/atlas';
import { getDegreesPerPoint } from '../../utils/map/camera';
import { dropOverlappingLabels } from '../../utils/map/labels';
import { getName, joinDetails } from '../../utils/names';

// Each function returns MapMarkers. `style` is { t, language, isDark }, on which a marker's view depends.

const COLUMN_LABEL_OFFSET = 24;

const createLabel = (area, position, { t, language, isDark }, { category, isCompact, onSelect }) => {
  const name = getName(area, language);
  const count = countPlaces(area, category);
  const text = isCompact ? name : joinDetails(name, formatNumber(count));
  return {
    ...position,
    key: [area.id, text, isDark].join(),
    text,
    label: joinDetails(name, t('common.placeCount', { count })),
    view: <MapLabel text={text} isCompact={isCompact} />,
    onPress: () => onSelect(area),
  };
};

/** Names the tallest column. */
export const createColumnMarkers = ({ columns, camera, category, onSelect }, style) =>
  columns.slice(0, 1).map(({ zone, top }) => {
    const lat = top.lat + COLUMN_LABEL_OFFSET * getDegreesPerPoint(camera.zoom);
    return createLabel(zone, { ...top, lat }, style, { category, onSelect });
  });

export const createSubCityMarkers = ({ subCities, camera, category, onSelect }, style) => {
  const labels = sortByPlaceCount(subCities).map((subCity) =>
    createLabel(subCity, subCity.anchor, style, { category, isCompact: true, onSelect }),
  );
  return dropOverlappingLabels(labels, camera, style.language);
};

export const createPlaceMarkers = ({ markers, category, onPress }, { t, language }) =>
  markers.map((marker) => {
    const { id, lat, lng, placeCount, places } = marker;
    const place = placeCount === 1 ? places[0] : undefined;
    return {
      key: [id, placeCount, place?.category ?? category].join(),
      lat,
      lng,
      label: place
        ? joinDetails(getName(place, language), t(`common.category.${place.category}`))
        : t('common.placeCount', { count: placeCount }),
      view: place ? (
        <CategoryPin category={place.category} />
      ) : (
        <ClusterBubble count={placeCount} category={category} />
      ),
      onPress: () => onPress(marker),
    };
  });
