// Secrets in the iOS Keychain or the Android Keystore, one service per key.
import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const USERNAME = 'staffnook';

export const keychain = {
  getItem: async key => {
    const credentials = await getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  },
  setItem: async (key, value) => {
    const result = await setGenericPassword(USERNAME, value, {
      service: key,
      // Readable while the outbox sends on a locked phone; never restored to another device.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`keychain refused to store key "${key}"`);
    }
  },
  removeItem: async key => {
    await resetGenericPassword({ service: key });
  },
};
