/** Set when the app is built. Without it, the user is asked for an address. */
export const DEFAULT_SERVER: string = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
