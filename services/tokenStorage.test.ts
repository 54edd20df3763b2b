import {getItemAsync} from 'expo-secure-store';
import {secureTokenStorage} from 'services/tokenStorage';

jest.mock('expo-secure-store', () => ({getItemAsync: jest.fn()}));

test('a token that cannot be decrypted reads as no token', async () => {
  getItemAsync.mockRejectedValueOnce(new Error('decryption failed'));

  expect(await secureTokenStorage.readToken()).toBeNull();
});
