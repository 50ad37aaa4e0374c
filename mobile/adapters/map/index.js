import Constants, { ExecutionEnvironment } from 'expo-constants';
import { Platform } from 'react-native';

import { NativeMapView } from './native-map-view';

/**
 * @typedef {object} MapMarker A view centered on a position. Its `key` must change whenever its view does.
 * @property {string} key
 * @property {number} lat
 * @property {number} lng
 * @property {string} [label] For screen readers.
 * @property {import('react').ReactElement} view
 * @property {{ top: number, height: number }} [anchor] Puts the position `top` points down a view of `height`.
 * @property {() => void} [onPress]
 *
 * @typedef {object} MapViewProps
 * @property {object} camera The map flies to each new object.
 * @property {number} height
 * @property {{ top: number, bottom: number }} [padding] The covered edges. The camera centers between them.
 * @property {import('../../utils/map/layers').MapPolygon[][]} [layers] Lowest first. Memoize each layer.
 * @property {MapMarker[]} [markers]
 * @property {boolean} [isStatic] The map is a picture, with no gestures.
 * @property {(position: { lat: number, lng: number }) => void} [onPress]
 * @property {(camera: object) => void} [onCameraIdle]
 */

/** Google Maps crashes an Android build that has no API key. Expo Go brings its own. */
export const createMapAdapter = () => {
  const isAvailable =
    Platform.OS !== 'android' ||
    Constants.executionEnvironment === ExecutionEnvironment.StoreClient ||
    Boolean(Constants.expoConfig?.extra?.hasAndroidMapsKey);
  return { isAvailable, hasStreets: isAvailable, MapView: NativeMapView };
};
