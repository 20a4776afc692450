export const PATHS = {
  signUp: '/auth/sign-up',
  signIn: '/auth/sign-in',
  reset: '/auth/reset',
  signOut: '/auth/sign-out',
  push: '/sync/push',
  pull: '/sync/pull',
  photo: (id: string): string => `/photos/${id}`,
  accountData: '/account/data',
} as const;
