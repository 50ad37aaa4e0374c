import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { NativeMapView } from '../../adapters/map/native-map-view';
import { LIGHT_MAP_COLORS } from '../../constants/map-colors';
import { buildPlace, buildPlaceDetail, buildUser } from '../../test/factories';
import { createFakeServer, Refusal } from '../../test/fake-server';
import { createMemoryAdapters } from '../../test/memory-adapters';
import {
  getNativeMap,
  getNativeMarkers,
  getNativePolygons,
  sendNativeEvent,
  spyOnCamera,
} from '../../test/native-map';
import { renderApp } from '../../test/render-app';
import { ZONE_LIST } from '../../test/zone-fixtures';

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));

const GONDAR = { latitude: 12.5, longitude: 36.3 };
const AZEZO = { id: 'azezo', level: 'city', nameEn: 'Azezo', nameAm: 'አዘዞ', lat: 12.55, lng: 37.43 };
const GONDAR_MARKERS = 'GET /zones/ET0311/markers';

const buildMarker = (places, placeCount = places.length) => ({
  id: 'marker',
  lat: 12.6,
  lng: 37.4,
  placeCount,
  bounds: { west: 37.39, south: 12.59, east: 37.41, north: 12.61 },
  places,
});

const openTab = async (options) => {
  const app = await renderApp({ ...options, route: ['Tabs', { screen: 'Map' }] });
  fireEvent(screen.getByTestId('map-screen'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 760 } },
  });
  return app;
};

const createSetup = ({ markers = [], isAvailable = true } = {}) => {
  const server = createFakeServer({
    'GET /zones': ZONE_LIST,
    'GET /zones/:id/markers': { markers },
    'GET /areas': { areas: [AZEZO] },
    'GET /places/:id': buildPlaceDetail(),
  });
  const map = { isAvailable, hasStreets: isAvailable, MapView: NativeMapView };
  return { server, adapters: { ...createMemoryAdapters(server), map } };
};

const openMap = async (setup = createSetup()) => {
  const app = await openTab(setup);
  await screen.findByText('Explore by zone');
  await sendNativeEvent(getNativeMap(), 'onMapReady');
  return app;
};

const tapMap = (coordinate) => sendNativeEvent(getNativeMap(), 'onPress', { coordinate });

const tapMarkerInGondar = async () => {
  await tapMap(GONDAR);
  await waitFor(() => expect(getNativeMarkers()).toHaveLength(1));
  await sendNativeEvent(getNativeMarkers()[0], 'onPress');
};

/** Reports the end of a flight or a gesture at `center`. */
const stopCameraAt = (center, zoom) => {
  cameraSpies.getCamera.mockResolvedValue({ center, zoom, pitch: 30 });
  return sendNativeEvent(getNativeMap(), 'onRegionChangeComplete', { region: center });
};

const zoomByGesture = async (center, zoom) => {
  await stopCameraAt(getLastCamera().center, getLastCamera().zoom);
  await stopCameraAt(center, zoom);
};

const getFillColors = () => getNativePolygons().map(({ props }) => props.fillColor);

const getLastCamera = () => cameraSpies.animateCamera.mock.lastCall[0];

let cameraSpies;
beforeEach(() => {
  cameraSpies = spyOnCamera();
});

describe('the map of Ethiopia', () => {
  it('reshades the zones for a category', async () => {
    await openMap();

    fireEvent.press(screen.getByRole('button', { name: 'Banks' }));

    const actual = getFillColors().filter((color) => color === LIGHT_MAP_COLORS.empty);
    // Only Shager City has banks, and Central Gondar has two polygons.
    expect(actual).toHaveLength(4);
  });

  it('selects Addis Ababa at 9.03, 38.74, and not the zone around it', async () => {
    await openMap();

    await tapMap({ latitude: 9.03, longitude: 38.74 });

    expect(screen.getByRole('heading', { name: 'Addis Ababa' })).toBeOnTheScreen();
  });

  it('flies to a tapped zone', async () => {
    await openMap();

    await tapMap(GONDAR);

    expect(getLastCamera().center).toEqual({ latitude: 12.5, longitude: 36.5 });
  });

  it('flies to a town that is chosen in the zone list', async () => {
    await openMap();
    fireEvent.press(screen.getByRole('button', { name: 'All zones' }));
    fireEvent.changeText(screen.getByRole('searchbox'), 'azezo');

    fireEvent.press(await screen.findByText('Azezo'));

    expect(getLastCamera().center).toEqual({ latitude: AZEZO.lat, longitude: AZEZO.lng });
  });

  it('opens Search on the sub-city and the category of a count', async () => {
    const { runtime } = await openMap();
    await tapMap({ latitude: 9.03, longitude: 38.74 });
    await tapMap({ latitude: 9, longitude: 38.8 });
    const searches = [];
    runtime.navigationRef.addListener('state', () =>
      searches.push(runtime.navigationRef.getCurrentRoute().params),
    );

    fireEvent.press(screen.getByRole('button', { name: 'Hotels · 5 places' }));

    const expected = { category: 'hotel', subCity: { id: 'ET140104', nameEn: 'Bole', nameAm: 'ቦሌ' } };
    await waitFor(() => expect(searches).toContainEqual(expected));
  });

  it('invites the user to add a place to an empty zone', async () => {
    await openMap();

    await tapMap({ latitude: 13.5, longitude: 36.3 });

    expect(screen.getByRole('button', { name: 'Add a place' })).toBeOnTheScreen();
  });

  it('opens the place of a pin', async () => {
    const place = buildPlace();
    const { runtime } = await openMap(createSetup({ markers: [buildMarker([place])] }));

    await tapMarkerInGondar();

    expect(runtime.navigationRef.getCurrentRoute().params).toEqual({ placeId: place.id });
  });

  it('lists places that share a position', async () => {
    await openMap(createSetup({ markers: [buildMarker([buildPlace(), buildPlace()])] }));

    await tapMarkerInGondar();

    expect(screen.getAllByTestId('place-row')).toHaveLength(2);
  });

  it('loads a smaller viewport after a tap on a cluster', async () => {
    const { server } = await openMap(createSetup({ markers: [buildMarker([], 12)] }));

    await tapMarkerInGondar();

    await waitFor(() => expect(server.getRequests(GONDAR_MARKERS)).toHaveLength(2));
    const { west, east } = server.getRequests(GONDAR_MARKERS)[1].params;
    expect([west, east]).toEqual([expect.closeTo(37.38, 1), expect.closeTo(37.42, 1)]);
  });

  it('leaves no fill over the streets of a town', async () => {
    await openMap(createSetup({ markers: [buildMarker([], 12)] }));

    await tapMarkerInGondar();

    const actual = new Set(getFillColors().map((color) => color.slice(7)));
    expect(actual).toEqual(new Set(['00']));
  });

  it('names a pin among streets', async () => {
    await openMap(createSetup({ markers: [buildMarker([buildPlace()])] }));
    await tapMap(GONDAR);

    await zoomByGesture(GONDAR, 16);

    expect(await screen.findByText('Sample Mesob')).toBeOnTheScreen();
  });

  it('loads the pins of a town that the user zooms into without a tap', async () => {
    const { server } = await openMap();

    await zoomByGesture(GONDAR, 14);

    await waitFor(() => expect(server.getRequests(GONDAR_MARKERS)).toHaveLength(1));
  });

  it('does not move the camera when a gesture selects a zone', async () => {
    await openMap();
    const expected = getLastCamera();

    await zoomByGesture(GONDAR, 14);

    expect(getLastCamera()).toBe(expected);
  });

  it("flies to the user's position", async () => {
    const { runtime } = await openMap();
    act(() => runtime.stores.location.setState({ position: { lat: 12.6, lng: 37.47 } }));

    fireEvent.press(screen.getByRole('button', { name: 'Show where I am' }));

    expect(getLastCamera().center).toEqual({ latitude: 12.6, longitude: 37.47 });
  });

  it("pins a zone's saved places while offline", async () => {
    const user = buildUser();
    const { runtime, server } = await openMap({ ...createSetup(), user });
    server.isReachable = false;
    const place = buildPlace({ zoneId: 'ET0311', lat: 12.6, lng: 37.47 });
    await act(async () => runtime.stores.saved.getState().setSaved(user.id, place, true));

    await tapMap(GONDAR);

    const actual = getNativeMarkers().map(({ props }) => props.accessibilityLabel);
    expect(actual).toEqual(['Sample Mesob · Restaurant']);
  });

  it('offers a retry when the pins fail', async () => {
    const { server } = await openMap();
    server.handlers['GET /zones/:id/markers'] = () => {
      throw new Refusal(500);
    };

    await tapMap(GONDAR);

    expect(await screen.findByRole('button', { name: /Pins didn't load/ })).toBeOnTheScreen();
  });

  it('opens from the stored zones after a restart without a connection', async () => {
    const setup = createSetup();
    await openMap(setup);
    screen.unmount();
    setup.server.isReachable = false;

    await openMap(setup);

    expect(screen.getByText('4 zones · 117 places')).toBeOnTheScreen();
  });

  it('shows the zone list instead of a map in a build without a Maps key', async () => {
    await openTab(createSetup({ isAvailable: false }));

    fireEvent.press(await screen.findByText('Central Gondar'));

    expect(screen.getByRole('button', { name: 'Hotels · 12 places' })).toBeOnTheScreen();
    expect(getNativeMap()).toBeUndefined();
  });
});

describe('the globe', () => {
  it("shows a city's figure without a connection", async () => {
    const setup = createSetup();
    setup.server.isReachable = false;
    await openTab(setup);
    fireEvent.press(screen.getByRole('radio', { name: 'Diaspora' }));

    fireEvent.press(screen.getByRole('button', { name: 'Washington' }));

    expect(await screen.findByText('62,526')).toBeOnTheScreen();
  });
});
