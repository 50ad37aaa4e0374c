import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Linking } from 'react-native';

import { buildPlace } from '../../test/factories';
import { renderApp } from '../../test/render-app';

const CITIES = [
  { id: 'addis-ababa', level: 'city', nameEn: 'Addis Ababa', nameAm: 'አዲስ አበባ' },
  { id: 'gondar', level: 'city', nameEn: 'Gondar', nameAm: 'ጎንደር' },
];
const BOLE = { id: 'ET140104', level: 'sub_city', nameEn: 'Bole', nameAm: 'ቦሌ' };

const buildPage = (results, nearby = []) => ({
  results,
  needsFirstReview: [],
  nearby,
  totalCount: results.length,
  reading: {},
});

const LONG_PAGE = buildPage(Array.from({ length: 5 }, () => buildPlace()));
const POSITION = { lat: 8.99, lng: 38.79 };

const renderSearch = ({ answerSearch = buildPage([buildPlace()]), params } = {}) =>
  renderApp({
    route: ['Tabs', { screen: 'Search', params }],
    handlers: {
      'GET /places': answerSearch,
      'GET /areas': (request) => ({ areas: request.params.level === 'city' ? CITIES : [BOLE] }),
    },
  });

const chooseFilter = async (chipName, optionName) => {
  fireEvent.press(screen.getByRole('button', { name: chipName }));
  fireEvent.press(await screen.findByRole('radio', { name: optionName }));
};

const expectLastSearch = (server, expected) =>
  waitFor(() => expect(server.getRequests('GET /places').at(-1).params).toMatchObject(expected));

describe('the Search screen', () => {
  it("sends the device's UTC date", async () => {
    const { server } = await renderSearch();

    await expectLastSearch(server, { date: new Date().toISOString().slice(0, 10) });
  });

  it('says when the results only resemble the query', async () => {
    const answerSearch = { ...buildPage([buildPlace()]), isApproximate: true };
    await renderSearch({ answerSearch, params: { category: 'hotel' } });

    expect(await screen.findByText(/These are the most similar/)).toBeOnTheScreen();
  });

  it('hides the sub-city filter when the city is Gondar', async () => {
    await renderSearch();

    await chooseFilter('City', 'Gondar');

    expect(screen.queryByRole('button', { name: 'Sub-city' })).toBeNull();
  });

  it('clears the sub-city when the city changes', async () => {
    const { server } = await renderSearch();
    await chooseFilter('City', 'Addis Ababa');
    await chooseFilter('Sub-city', 'Bole');

    await chooseFilter('City: Addis Ababa', 'Gondar');

    await expectLastSearch(server, { city: 'gondar', subCity: undefined });
  });

  it('clears the filters from the no-match message', async () => {
    await renderSearch({ answerSearch: buildPage([]), params: { category: 'bank' } });
    await screen.findByText('No places match — try fewer filters');

    fireEvent.press(screen.getByRole('button', { name: 'Clear filters' }));

    expect(await screen.findByRole('button', { name: 'Category' })).toBeOnTheScreen();
  });

  it('keeps the previous results while the next ones load', async () => {
    const answerSearch = ({ params }) => (params.q ? new Promise(() => {}) : buildPage([buildPlace()]));
    const { server } = await renderSearch({ answerSearch, params: { category: 'restaurant' } });
    await screen.findByText('Sample Mesob');

    fireEvent.changeText(screen.getByRole('searchbox'), 'mes');
    await expectLastSearch(server, { q: 'mes' });

    expect(screen.getByText('Sample Mesob')).toBeOnTheScreen();
  });

  it('marks the previous results as busy while the next ones load', async () => {
    const answerSearch = ({ params }) => (params.q ? new Promise(() => {}) : buildPage([buildPlace()]));
    await renderSearch({ answerSearch, params: { category: 'restaurant' } });
    await screen.findByText('Sample Mesob');

    fireEvent.changeText(screen.getByRole('searchbox'), 'mes');

    await waitFor(() => expect(screen.getByTestId('search-results')).toBeBusy());
  });

  it('sorts by distance once the user accepts the offer of the nearest first', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: true, canAskAgain: true });
    Location.getCurrentPositionAsync.mockResolvedValueOnce({
      coords: { latitude: POSITION.lat, longitude: POSITION.lng },
    });
    const { server } = await renderSearch({ answerSearch: LONG_PAGE, params: { category: 'bank' } });

    fireEvent.press(await screen.findByRole('button', { name: 'Show the nearest first' }));

    await expectLastSearch(server, { sort: 'distance', ...POSITION });
  });

  it('leads to Settings when an order by distance lacks a permission that is denied for good', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    const { runtime } = await renderSearch({ params: { category: 'bank' } });
    await act(async () => runtime.stores.location.setState({ canAskAgain: false }));
    await chooseFilter('Sort', 'Nearest');
    openSettings.mockClear();

    fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it('shows the nearby row only once there is a position', async () => {
    const { runtime } = await renderSearch({ answerSearch: buildPage([], [buildPlace()]) });
    await screen.findByText('Add a missing place');
    expect(screen.queryByText('Near you')).toBeNull();

    act(() => runtime.stores.location.setState({ position: POSITION }));

    expect(await screen.findByText('Near you')).toBeOnTheScreen();
  });
});
