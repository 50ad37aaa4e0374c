import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import {
  createColumnMarkers,
  createPlaceMarkers,
  createPositionMarkers,
  createSubCityMarkers,
} from './create-markers';
import { MapNotes } from './map-notes';
import { useMapAdapter } from '../../hooks/use-map-adapter';
import { useMapLayers } from '../../hooks/use-map-layers';
import { usePlaceMarkers } from '../../hooks/use-place-markers';
import { usePosition } from '../../hooks/use-position';
import { useTheme } from '../../hooks/use-theme';
import { useTranslation } from '../../hooks/use-translation';
import { findAreaAt } from '../../utils/map/atlas';
import { getMarkerViewport } from '../../utils/map/camera';
import { findColumnZone } from '../../utils/map/columns';
import { getUserCamera } from '../../utils/map/layout';
import { PlaceRow } from '../place/place-row';
import { Sheet } from '../ui/sheet';

/** The map itself: its layers and markers for `selection`, and what a tap on them does. */
export const ZoneMap = ({ atlas, category, selection, height }) => {
  const navigation = useNavigation();
  const { MapView } = useMapAdapter();
  const { isDark } = useTheme();
  const { t, language } = useTranslation();
  const [sharedPlaces, setSharedPlaces] = useState([]);
  const { area, zone, currentCamera: camera, isStreetLevel, layout, selectArea } = selection;
  const { layers, columns } = useMapLayers(atlas, category, selection);
  const subCities = area && !isStreetLevel ? area.subCities : [];
  const pinnedArea = subCities.length > 0 ? undefined : area;
  const viewport = getMarkerViewport(camera, layout.frame);
  const { markers: placeMarkers, query: markersQuery } = usePlaceMarkers(pinnedArea, category, viewport);
  const userPosition = usePosition();
  const userZone = useMemo(
    () => userPosition && findAreaAt(atlas.zones, userPosition),
    [atlas, userPosition],
  );

  const selectAt = (position) => {
    const tappedArea =
      findColumnZone(columns, position) ??
      findAreaAt(zone?.subCities ?? [], position) ??
      findAreaAt(atlas.zones, position);
    // Among streets, a tap that misses a pin must not fly the camera away.
    const isMissedPin = isStreetLevel && area && [tappedArea?.id, tappedArea?.zoneId].includes(area.id);
    if (tappedArea && tappedArea !== area && !isMissedPin) selectArea(tappedArea);
  };
  const openMarker = (marker) => {
    if (marker.places.length === 0) selection.zoomToCluster(marker);
    else if (marker.places.length === 1) navigation.navigate('Place', { placeId: marker.places[0].id });
    else setSharedPlaces(marker.places);
  };
  const closeSharedPlaces = () => setSharedPlaces([]);

  const style = { t, language, isDark };
  const markers = [
    ...createPositionMarkers(isStreetLevel && userPosition, style),
    ...createColumnMarkers({ columns, camera, category, onSelect: selectArea }, style),
    ...createSubCityMarkers({ subCities, camera, category, onSelect: selectArea }, style),
    ...createPlaceMarkers(
      { markers: placeMarkers, camera, category, hasLabels: isStreetLevel, onPress: openMarker },
      style,
    ),
  ];

  return (
    <>
      <MapView
        camera={selection.camera}
        height={height}
        padding={layout.padding}
        layers={layers}
        markers={markers}
        onPress={selectAt}
        onCameraIdle={selection.followCamera}
      />
      <MapNotes
        isSchematic={atlas.isSchematic}
        markersQuery={markersQuery}
        bottom={layout.padding.bottom}
        onLocate={userZone && (() => selectArea(userZone, getUserCamera(userPosition)))}
      />
      <Sheet
        isVisible={sharedPlaces.length > 0}
        title={t('map.placesHere', { count: sharedPlaces.length })}
        onClose={closeSharedPlaces}
      >
        {sharedPlaces.map((place) => (
          <PlaceRow key={place.id} place={place} onOpen={closeSharedPlaces} />
        ))}
      </Sheet>
    </>
  );
};
