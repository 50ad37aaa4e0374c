import { useEffect, useState } from 'react';
import { Marker } from 'react-native-maps';

import { toCoordinate } from './native-camera';

const DRAWING_TIME_MS = 500;

/** Google Maps takes a fraction of the view's size, and Apple Maps an offset of its center in points. */
const toAnchorProps = (anchor) => ({
  anchor: { x: 0.5, y: anchor ? anchor.top / anchor.height : 0.5 },
  centerOffset: { x: 0, y: anchor ? anchor.height / 2 - anchor.top : 0 },
});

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
      {...toAnchorProps(marker.anchor)}
      tracksViewChanges={!isDrawn}
      accessibilityLabel={marker.label}
      stopPropagation
      onPress={marker.onPress}
    >
      {marker.view}
    </Marker>
  );
};
