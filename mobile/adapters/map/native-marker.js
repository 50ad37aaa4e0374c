import { useEffect, useState } from 'react';
import { Marker } from 'react-native-maps';

import { toCoordinate } from './native-camera';

// Apple Maps centers a marker's view by default.
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const DRAWING_TIME_MS = 500;

/** Android copies the view into a bitmap on every frame that it tracks, so it tracks only until the view is drawn. */
export const NativeMarker = ({ marker }) => {
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDrawn(true), DRAWING_TIME_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={toCoordinate(marker)}
      anchor={CENTER_ANCHOR}
      tracksViewChanges={!isDrawn}
      accessibilityLabel={marker.label}
      stopPropagation
      onPress={marker.onPress}
    >
      {marker.view}
    </Marker>
  );
};
