// Helpers for tests that render the real react-native-maps components.
import { act, screen } from '@testing-library/react-native';
import MapView from 'react-native-maps';

const findHosts = (hasProps) =>
  screen.UNSAFE_root.findAll(({ type, props }) => typeof type === 'string' && hasProps(props));

/** Each returns the host elements, whose props are those that reach the native side. */
export const getNativeMap = () => findHosts((props) => 'initialCamera' in props)[0];
export const getNativePolygons = () => findHosts((props) => 'coordinates' in props);
export const getNativeMarkers = () => findHosts((props) => 'coordinate' in props);

export const sendNativeEvent = (element, name, nativeEvent = {}) =>
  act(async () => element.props[name]({ nativeEvent, stopPropagation: () => {} }));

/** Jest has no native view to receive commands, so the camera methods are recorded instead. */
export const spyOnCamera = () => ({
  animateCamera: jest.spyOn(MapView.prototype, 'animateCamera').mockImplementation(),
  getCamera: jest.spyOn(MapView.prototype, 'getCamera').mockImplementation(),
});
