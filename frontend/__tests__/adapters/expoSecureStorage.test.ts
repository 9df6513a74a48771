import {getItemAsync, setItemAsync} from 'expo-secure-store';

import {expoSecureStorage} from '@/adapters/storage/expoSecureStorage';
import {readStoredSession} from '@/store/storedSession';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

it('keeps values out of backups', async () => {
  await expoSecureStorage.setItem('session', 'value');

  expect(setItemAsync).toHaveBeenCalledWith('session', 'value', {
    keychainAccessible: 'this-device-only',
  });
});

it('yields no session when the value cannot be decrypted', async () => {
  getItemAsync.mockRejectedValue(new Error('Could not decrypt the value'));

  expect(await readStoredSession(expoSecureStorage)).toBeNull();
});
