import * as SecureStore from 'expo-secure-store';

export interface TokenStorage {
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}

const TOKEN_KEY = 'sessionToken';

// The background refresh reads the token while the phone is locked.
const OPTIONS = {keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY};

export const secureTokenStorage: TokenStorage = {
  // A token that cannot be decrypted would fail every request, including the next sign-in.
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS).catch(() => null),
  writeToken: token => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
