import * as SecureStore from 'expo-secure-store';

import { tokenStore } from './token-store';

describe('tokenStore', () => {
  it('reads the token that it wrote', async () => {
    await tokenStore.writeToken('secret');

    expect(await tokenStore.readToken()).toBe('secret');
  });

  it('reads null after a deletion', async () => {
    await tokenStore.writeToken('secret');
    await tokenStore.deleteToken();

    expect(await tokenStore.readToken()).toBeNull();
  });

  it('keeps the token out of backups to other devices', async () => {
    await tokenStore.writeToken('secret');

    expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(expect.any(String), 'secret', {
      keychainAccessible: 'this-device-only',
    });
  });
});
