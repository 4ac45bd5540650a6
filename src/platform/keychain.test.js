import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { keychain } from './keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

it('returns the stored value', async () => {
  getGenericPassword.mockResolvedValue({ username: 'staffnook', password: 'secret' });
  expect(await keychain.getItem('tokens')).toBe('secret');
});

it('returns null for a missing key', async () => {
  getGenericPassword.mockResolvedValue(false);
  expect(await keychain.getItem('tokens')).toBeNull();
});

it('stores a value for this device only', async () => {
  setGenericPassword.mockResolvedValue({ service: 'tokens' });
  await keychain.setItem('tokens', 'secret');
  expect(setGenericPassword.mock.lastCall[2]).toMatchObject({
    service: 'tokens',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

it('throws when the keychain refuses a value', async () => {
  setGenericPassword.mockResolvedValue(false);
  await expect(keychain.setItem('tokens', 'secret')).rejects.toThrow('"tokens"');
});
