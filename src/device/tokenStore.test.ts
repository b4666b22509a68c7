import { NativeModules } from 'react-native';

const keychain = {
  getGenericPasswordForOptions: jest.fn(),
  setGenericPasswordForOptions: jest.fn(),
};
NativeModules.RNKeychainManager = keychain;
const { tokenStore } = require('./tokenStore');

test('reads null when no token is stored', async () => {
  keychain.getGenericPasswordForOptions.mockResolvedValue(false);

  expect(await tokenStore.readToken()).toBeNull();
});

test('stores the token for this device only, readable while locked', async () => {
  keychain.setGenericPasswordForOptions.mockResolvedValue({ service: 'ma.houma.app.session' });

  await tokenStore.writeToken('token-1');

  expect(keychain.setGenericPasswordForOptions).toHaveBeenLastCalledWith(
    expect.objectContaining({ accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly' }),
    'session',
    'token-1',
  );
});

test('rejects when the keychain refuses the token', async () => {
  keychain.setGenericPasswordForOptions.mockResolvedValue(false);

  await expect(tokenStore.writeToken('token-1')).rejects.toThrow('did not store');
});
