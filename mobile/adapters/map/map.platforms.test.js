import { act, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform, View } from 'react-native';

import { createMapAdapter } from './index';
import { NativeMapView } from './native-map-view';
import {
  getNativeMap,
  getNativeMarkers,
  getNativePolygons,
  sendNativeEvent,
  spyOnCamera,
} from '../../test/native-map';
import { buildRectangle } from '../../test/zone-fixtures';
import { createPolygon } from '../../utils/map/layers';

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
jest.mock('expo-constants', () => ({
  __esModule: true,
  default: {},
  ExecutionEnvironment: { StoreClient: 'storeClient' },
}));

const CAMERA = { lat: 9, lng: 40, zoom: 6, pitch: 30 };
const SQUARE = buildRectangle(38, 8, 39, 9);

const createLayer = (color) => [createPolygon([SQUARE], color)];
const createMarker = (key, onPress) => ({ key, label: key, lat: 9, lng: 38, view: <View />, onPress });
const createMap = (props) => <NativeMapView camera={CAMERA} height={700} {...props} />;

const renderReadyMap = async (props) => {
  render(createMap(props));
  await sendNativeEvent(getNativeMap(), 'onMapReady');
};

let cameraSpies;
beforeEach(() => {
  cameraSpies = spyOnCamera();
});
afterEach(() => jest.restoreAllMocks());

describe('the native map', () => {
  it('starts pitched under heading 0, with a zoom for Google and an altitude for Apple', () => {
    render(createMap());

    const expected = {
      center: { latitude: 9, longitude: 40 },
      heading: 0,
      pitch: 30,
      zoom: 6,
      altitude: expect.closeTo(2.73e6, -4),
    };
    expect(getNativeMap().props.initialCamera).toEqual(expected);
  });

  it('does not let the user rotate it', () => {
    render(createMap());

    expect(getNativeMap().props.rotateEnabled).toBe(false);
  });

  it("mutes the platform's own base map", () => {
    render(createMap());

    const expected = Platform.select({
      android: { customMapStyleString: expect.stringContaining('"poi"') },
      ios: { mapType: 'mutedStandard', showsPointsOfInterests: false },
    });
    expect(getNativeMap().props).toMatchObject(expected);
  });

  it('sends the padding only after the map is ready', async () => {
    render(createMap({ padding: { top: 60, bottom: 200 } }));
    expect(getNativeMap().props.mapPadding).toBeUndefined();

    await sendNativeEvent(getNativeMap(), 'onMapReady');

    const expected = { top: 60, right: 0, bottom: 200, left: 0 };
    expect(getNativeMap().props.mapPadding).toEqual(expected);
  });

  it('flies to a new camera', async () => {
    await renderReadyMap();

    screen.rerender(createMap({ camera: { ...CAMERA, zoom: 9 } }));

    const [actual] = cameraSpies.animateCamera.mock.lastCall;
    expect(actual.zoom).toBe(9);
  });

  it('reports the zoom of an idle camera that has only an altitude', async () => {
    const onCameraIdle = jest.fn();
    await renderReadyMap({ onCameraIdle });
    const { center, pitch, altitude } = getNativeMap().props.initialCamera;
    cameraSpies.getCamera.mockResolvedValue({ center, pitch, altitude: altitude / 4 });

    await sendNativeEvent(getNativeMap(), 'onRegionChangeComplete');

    const expected = { ...CAMERA, zoom: expect.closeTo(8) };
    expect(onCameraIdle).toHaveBeenCalledWith(expected);
  });

  it('passes a hole to its polygon', async () => {
    await renderReadyMap({
      layers: [[createPolygon([SQUARE, buildRectangle(38.2, 8.3, 38.4, 8.5)], '#078930')]],
    });

    const [actual] = getNativePolygons()[0].props.holes;
    expect(actual).toContainEqual({ latitude: 8.3, longitude: 38.2 });
  });

  it('reports the position of a tap', async () => {
    const onPress = jest.fn();
    await renderReadyMap({ onPress });

    await sendNativeEvent(getNativeMap(), 'onPress', { coordinate: { latitude: 9.03, longitude: 38.74 } });

    expect(onPress).toHaveBeenCalledWith({ lat: 9.03, lng: 38.74 });
  });

  it('does not report a tap on a marker as a tap on the map', async () => {
    const onPress = jest.fn();
    await renderReadyMap({ onPress });

    await sendNativeEvent(getNativeMap(), 'onPress', { action: 'marker-press', coordinate: {} });

    expect(onPress).not.toHaveBeenCalled();
  });

  it("stops tracking a marker's view once it is drawn", async () => {
    await renderReadyMap({ markers: [createMarker('pin')] });

    act(() => jest.runOnlyPendingTimers());

    expect(getNativeMarkers()[0].props.tracksViewChanges).toBe(false);
  });

  it("converts a marker's anchor to a fraction for Google and an offset for Apple", async () => {
    await renderReadyMap({ markers: [{ ...createMarker('pin'), anchor: { top: 20, height: 80 } }] });

    const expected = { anchor: { x: 0.5, y: 0.25 }, centerOffset: { x: 0, y: 20 } };
    expect(getNativeMarkers()[0].props).toMatchObject(expected);
  });

  it('mounts a changed layer again with those above it, and leaves those below', async () => {
    const [bottom, top] = [createLayer('#000001'), createLayer('#000003')];
    await renderReadyMap({ layers: [bottom, createLayer('#000002'), top] });
    const before = getNativePolygons();

    screen.rerender(createMap({ layers: [bottom, createLayer('#000004'), top] }));

    const actual = getNativePolygons().map((polygon) => before.includes(polygon));
    expect(actual).toEqual([true, false, false]);
  });

  it('adds a new marker after those that are mounted', async () => {
    await renderReadyMap({ markers: [createMarker('old')] });

    screen.rerender(createMap({ markers: [createMarker('new'), createMarker('old')] }));

    const actual = getNativeMarkers().map(({ props }) => props.accessibilityLabel);
    expect(actual).toEqual(['old', 'new']);
  });
});

describe('createMapAdapter', () => {
  const configureBuild = (executionEnvironment, hasAndroidMapsKey) =>
    Object.assign(Constants, { executionEnvironment, expoConfig: { extra: { hasAndroidMapsKey } } });

  it('needs a Maps key only on Android', () => {
    configureBuild('bare', false);

    expect(createMapAdapter().isAvailable).toBe(Platform.OS === 'ios');
  });

  it.each([
    ['a build with a key', 'bare', true],
    ['Expo Go', 'storeClient', false],
  ])('is available in %s', (_, executionEnvironment, hasKey) => {
    configureBuild(executionEnvironment, hasKey);

    expect(createMapAdapter().isAvailable).toBe(true);
  });
});
