import { CategoryPin } from './category-pin';
import { ClusterBubble } from './cluster-bubble';
import { LABELLED_PIN_ANCHORS, LabelledPin } from './labelled-pin';
import { MapLabel } from './map-label';
import { PositionDot } from './position-dot';
import { formatNumber } from '../../utils/format-number';
import { countPlaces, sortByPlaceCount } from '../../utils/map/atlas';
import { getDegreesPerPoint } from '../../utils/map/camera';
import { chooseLabelSides, dropOverlappingLabels } from '../../utils/map/labels';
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

export const createPositionMarkers = (position, { t }) =>
  position ? [{ ...position, key: 'position', label: t('map.youAreHere'), view: <PositionDot /> }] : [];

const createCluster = ({ id, placeCount }, category, { t }) => ({
  key: [id, placeCount, category].join(),
  label: t('common.placeCount', { count: placeCount }),
  view: <ClusterBubble count={placeCount} category={category} />,
});

const createPin = (place, { t, language }) => ({
  key: [place.id, place.category].join(),
  name: getName(place, language),
  category: place.category,
  label: joinDetails(getName(place, language), t(`common.category.${place.category}`)),
  view: <CategoryPin category={place.category} />,
});

const addLabel = (pin, side, { isDark }) => ({
  ...pin,
  key: [pin.key, pin.name, side, isDark].join(),
  anchor: LABELLED_PIN_ANCHORS[side],
  view: <LabelledPin category={pin.category} name={pin.name} side={side} />,
});

/** With `hasLabels`, each pin that has room shows its place's name. */
export const createPlaceMarkers = ({ markers, camera, category, hasLabels, onPress }, style) => {
  const pins = markers.map((marker) => ({
    ...(marker.placeCount === 1
      ? createPin(marker.places[0], style)
      : createCluster(marker, category, style)),
    lat: marker.lat,
    lng: marker.lng,
    onPress: () => onPress(marker),
  }));
  const sides = hasLabels ? chooseLabelSides(pins, camera, style.language) : [];
  return pins.map((pin, index) => (sides[index] ? addLabel(pin, sides[index], style) : pin));
};
