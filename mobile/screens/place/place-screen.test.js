import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildPlaceDetail } from '../../test/factories';
import { renderApp } from '../../test/render-app';

const renderPlace = async (overrides) => {
  const place = buildPlaceDetail(overrides);
  const app = await renderApp({
    route: ['Place', { placeId: place.id }],
    handlers: { 'GET /places/:id': place },
  });
  await screen.findByRole('heading', { name: place.nameEn });
  return app;
};

const setPosition = (runtime, position) => act(async () => runtime.stores.location.setState({ position }));

describe('the Place screen', () => {
  it.each([
    ['cafe', /Claim this business/],
    ['landmark', /Claim its page/],
  ])('words the claim of a %s as %s', async (category, expected) => {
    await renderPlace({ category });

    expect(screen.getByRole('button', { name: expected })).toBeOnTheScreen();
  });

  it('offers no claim while offline', async () => {
    const { runtime, server } = await renderPlace();
    server.isReachable = false;

    await act(async () => runtime.stores.connection.getState().setOffline(true));

    expect(screen.queryByRole('button', { name: /Claim/ })).toBeNull();
  });

  it('leads from a removed place to Search', async () => {
    const { runtime } = await renderApp({ route: ['Place', { placeId: 'removed' }] });

    fireEvent.press(await screen.findByRole('button', { name: 'Find places' }));

    expect(runtime.navigationRef.getCurrentRoute().name).toBe('Search');
  });

  it('shows the distance to a nearby place', async () => {
    const { runtime } = await renderPlace({ lat: 9, lng: 38.79 });

    await setPosition(runtime, { lat: 9.003, lng: 38.79 });

    expect(screen.getByText(/330 m away/)).toBeOnTheScreen();
  });

  it('shows no distance to a user abroad', async () => {
    const { runtime } = await renderPlace();

    await setPosition(runtime, { lat: 38.9, lng: -77 });

    expect(screen.queryByText(/away/)).toBeNull();
  });
});
