import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

// Kept out of backups, so that a copy of the phone is not signed in.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const keyOf = (userId: string): string => `token.${userId}`;

/** A token that can no longer be decrypted only means signing in again. */
export const readToken = (userId: string): Promise<string | null> =>
  getItemAsync(keyOf(userId), OPTIONS).catch(() => null);

export const keepToken = (userId: string, token: string): Promise<void> =>
  setItemAsync(keyOf(userId), token, OPTIONS);

export const dropToken = (userId: string): Promise<void> => deleteItemAsync(keyOf(userId), OPTIONS);
