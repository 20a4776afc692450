// A browser has no keychain. The token lies beside the data that it unlocks, for this origin only.
const keyOf = (userId: string): string => `token.${userId}`;

export const readToken = async (userId: string): Promise<string | null> =>
  localStorage.getItem(keyOf(userId));

export const keepToken = async (userId: string, token: string): Promise<void> =>
  localStorage.setItem(keyOf(userId), token);

export const dropToken = async (userId: string): Promise<void> => localStorage.removeItem(keyOf(userId));
