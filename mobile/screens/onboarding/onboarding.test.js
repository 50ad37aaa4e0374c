import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';

import { renderApp } from '../../test/render-app';

const press = async (name) => {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
};

const openLocationStep = async () => {
  const { runtime } = await renderApp({ hasCompletedOnboarding: false });
  await press('Continue');
  return runtime;
};

const getRootRouteNames = (runtime) => runtime.navigationRef.getRootState().routes.map(({ name }) => name);

beforeEach(() => Location.requestForegroundPermissionsAsync.mockClear());

describe('onboarding', () => {
  it('switches the interface as soon as a language is chosen', async () => {
    await renderApp({ hasCompletedOnboarding: false });

    fireEvent.press(screen.getByRole('radio', { name: /አማርኛ/ }));

    expect(screen.getByText('ቋንቋ ይምረጡ')).toBeOnTheScreen();
  });

  it('opens the tabs without a system prompt when the user skips location', async () => {
    const runtime = await openLocationStep();

    await press('Not now');

    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    expect(getRootRouteNames(runtime)).toEqual(['Tabs']);
  });

  it('opens the tabs when the user denies the system prompt', async () => {
    const runtime = await openLocationStep();

    await press('Use my location');

    expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
    expect(getRootRouteNames(runtime)).toEqual(['Tabs']);
  });
});
