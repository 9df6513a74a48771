import {Platform} from 'react-native';
import {create, get} from 'react-native-passkeys';

import {nativePasskeys} from '@/adapters/passkeys/nativePasskeys';

jest.mock('react-native-passkeys', () => ({create: jest.fn(), get: jest.fn()}));

const OPTIONS = {challenge: 'abc'};
const CANCELLATION_MESSAGE = Platform.select({
  ios: 'User cancelled the passkey interaction',
  android: 'UserCancelled',
});

describe.each([
  ['createCredential', create],
  ['getAssertion', get],
])('%s', (functionName, nativeFunction) => {
  it('returns the credential', async () => {
    nativeFunction.mockResolvedValue({id: 'credential'});

    expect(await nativePasskeys[functionName](OPTIONS)).toEqual({
      id: 'credential',
    });
  });

  it('resolves to null when the user cancels', async () => {
    nativeFunction.mockRejectedValue(new Error(CANCELLATION_MESSAGE));

    expect(await nativePasskeys[functionName](OPTIONS)).toBeNull();
  });

  it('rejects for any other failure', async () => {
    nativeFunction.mockRejectedValue(new Error('NoCredentials'));

    await expect(nativePasskeys[functionName](OPTIONS)).rejects.toThrow(
      'NoCredentials',
    );
  });
});
