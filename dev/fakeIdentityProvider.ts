import type { IdentityProvider } from '../src/services/device';

const EMAIL_BY_PROVIDER = {
  apple: 'demo@tallyfold.test',
  google: 'new@tallyfold.test',
};

/** Returns fixed identities, whose tokens only the development server accepts. */
export const fakeIdentityProvider: IdentityProvider = {
  getAvailableProviders: () => ['apple', 'google'],
  signIn: async provider => ({
    identityToken: `dev:${EMAIL_BY_PROVIDER[provider]}`,
  }),
};
