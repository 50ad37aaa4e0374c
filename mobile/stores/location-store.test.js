import * as Location from 'expo-location';

import { createLocationStore } from './location-store';

const refreshAt = async (store, latitude) => {
  Location.getForegroundPermissionsAsync.mockResolvedValueOnce({ granted: true, canAskAgain: true });
  Location.getCurrentPositionAsync.mockResolvedValueOnce({ coords: { latitude, longitude: 38.74 } });
  await store.getState().refreshPosition();
  await jest.advanceTimersByTimeAsync(0);
};

describe('the position', () => {
  it('ignores a fix that is 33 m from the previous one', async () => {
    const store = createLocationStore();
    await refreshAt(store, 9.03);

    await refreshAt(store, 9.0303);

    expect(store.getState().position).toEqual({ lat: 9.03, lng: 38.74 });
  });

  it('follows a fix that is 220 m from the previous one', async () => {
    const store = createLocationStore();
    await refreshAt(store, 9.03);

    await refreshAt(store, 9.032);

    expect(store.getState().position).toEqual({ lat: 9.032, lng: 38.74 });
  });

  it('is dropped when the permission is withdrawn', async () => {
    const store = createLocationStore();
    await refreshAt(store, 9.03);

    await store.getState().refreshPosition();

    expect(store.getState().position).toBeNull();
  });
});
