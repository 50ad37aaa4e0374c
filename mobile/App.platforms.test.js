import { screen } from '@testing-library/react-native';

import { buildUser } from './test/factories';
import { renderApp } from './test/render-app';

describe('the app', () => {
  it('starts cold with no connection and stays signed in', async () => {
    const expected = buildUser();
    const { server, adapters } = await renderApp({ user: expected });
    screen.unmount();
    server.isReachable = false;

    const { runtime } = await renderApp({ server, adapters });

    expect(runtime.stores.session.getState().user).toEqual(expected);
  });
});
