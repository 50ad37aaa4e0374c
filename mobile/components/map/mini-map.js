import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { CategoryPin } from './category-pin';
import { LocatorDrawing } from './locator-drawing';
import { MapLabel } from './map-label';
import { RADIUS } from '../../constants/theme';
import { useMapAdapter } from '../../hooks/use-map-adapter';
import { useMapColors } from '../../hooks/use-map-colors';
import { useTranslation } from '../../hooks/use-translation';
import { getLocality } from '../../utils/names';

const HEIGHT = 150;
const ZOOM = 15;

/** A picture of where `place` is: its streets, or without a base map its zone. It takes no touches. */
export const MiniMap = memo(({ place, style }) => {
  const { MapView, hasStreets } = useMapAdapter();
  const colors = useMapColors();
  const { t, language } = useTranslation();
  const camera = useMemo(
    () => ({ lat: place.lat, lng: place.lng, zoom: ZOOM, pitch: 0 }),
    [place.lat, place.lng],
  );
  const locality = getLocality(place, language);

  return (
    <View
      accessible
      role="img"
      aria-label={t('map.miniMap', { name: locality })}
      style={[styles.frame, { backgroundColor: colors.ground }, style]}
    >
      {hasStreets ? <MapView isStatic camera={camera} height={HEIGHT} /> : <LocatorDrawing place={place} />}
      <View style={styles.center}>
        <CategoryPin category={place.category} size={36} />
      </View>
      <View style={styles.label}>
        <MapLabel text={locality} />
      </View>
    </View>
  );
});
MiniMap.displayName = 'MiniMap';

const styles = StyleSheet.create({
  frame: { height: HEIGHT, borderRadius: RADIUS.card, overflow: 'hidden', pointerEvents: 'none' },
  center: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  label: { position: 'absolute', top: 10, left: 10 },
});
