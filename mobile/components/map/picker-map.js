import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapLabel } from './map-label';
import { MarkerDisc } from './marker-disc';
import { RADIUS, SPACING } from '../../constants/theme';
import { useMapAdapter } from '../../hooks/use-map-adapter';
import { useMapColors } from '../../hooks/use-map-colors';
import { useTheme } from '../../hooks/use-theme';
import { useTranslation } from '../../hooks/use-translation';
import { useAtlas } from '../../hooks/use-zones';
import { ETHIOPIA_BOUNDS } from '../../utils/map/atlas';
import { fitCamera } from '../../utils/map/camera';
import { createShadedZones } from '../../utils/map/layers';
import { Icon } from '../ui/icon';

const HEIGHT = 260;
const COUNTRY_CAMERA = { ...fitCamera(ETHIOPIA_BOUNDS, { width: 280, height: 190 }), pitch: 0 };
const STREET_ZOOM = 16;
const ZONE_ZOOM = 10;
const ZOOM_STEP = 3;

/** Each tap moves the pin and zooms in a step. A `position` from elsewhere is shown close up. */
export const PickerMap = ({ position, onChange }) => {
  const { MapView, hasStreets } = useMapAdapter();
  const { colors } = useTheme();
  const mapColors = useMapColors();
  const { t } = useTranslation();
  const { data: atlas } = useAtlas({ isEnabled: !hasStreets });
  const [currentZoom, setCurrentZoom] = useState(COUNTRY_CAMERA.zoom);
  const [tap, setTap] = useState(null);
  const { lat, lng } = position ?? {};
  const closeZoom = hasStreets ? STREET_ZOOM : ZONE_ZOOM;
  const zoom = tap && tap.lat === lat && tap.lng === lng ? tap.zoom : closeZoom;

  const camera = useMemo(
    () => (lat === undefined ? COUNTRY_CAMERA : { lat, lng, zoom, pitch: 0 }),
    [lat, lng, zoom],
  );
  const layers = useMemo(
    () =>
      atlas && !hasStreets
        ? [atlas.zones, atlas.subCities].map((areas) => createShadedZones(areas, undefined, mapColors))
        : [],
    [atlas, hasStreets, mapColors],
  );
  const pin = (
    <MarkerDisc color={colors.error} size={34}>
      <Icon name="location" size={18} color="onCover" />
    </MarkerDisc>
  );

  const movePin = (tapped) => {
    setTap({ ...tapped, zoom: Math.max(currentZoom, Math.min(currentZoom + ZOOM_STEP, closeZoom)) });
    onChange(tapped);
  };

  return (
    <View style={[styles.frame, { borderColor: colors.border }]}>
      <MapView
        camera={camera}
        height={HEIGHT}
        layers={layers}
        markers={position ? [{ key: 'pin', lat, lng, view: pin }] : []}
        onPress={movePin}
        onCameraIdle={(idleCamera) => setCurrentZoom(idleCamera.zoom)}
      />
      <View style={styles.hint}>
        <MapLabel text={position ? t('map.picker.move') : t('map.picker.place')} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.card, borderWidth: 1, overflow: 'hidden' },
  hint: { position: 'absolute', top: SPACING.sm, alignSelf: 'center', pointerEvents: 'none' },
});
