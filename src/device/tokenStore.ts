import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { TokenStore } from '../services/TokenStore';

const KEYCHAIN_SERVICE = 'ma.houma.app.session';

export const tokenStore: TokenStore = {
  async readToken() {
    const credentials = await getGenericPassword({ service: KEYCHAIN_SERVICE });
    return credentials ? credentials.password : null;
  },

  async writeToken(token) {
    const result = await setGenericPassword('session', token, {
      service: KEYCHAIN_SERVICE,
      // Readable while a courier's phone is locked, and never restored to another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error('The keychain did not store the session token');
    }
  },

  async deleteToken() {
    await resetGenericPassword({ service: KEYCHAIN_SERVICE });
  },
};
