export type IdentityProviderName = 'apple' | 'google';

export interface IdentityCredential {
  identityToken: string;
  /** Apple only. The server exchanges it for a token that it revokes on account deletion. */
  authorizationCode?: string;
}

export interface IdentityProvider {
  /** The providers that this device supports and this build is configured for. */
  getAvailableProviders(): IdentityProviderName[];
  /** `nonce` is the server's, unhashed. Resolves to null on cancellation; rejects on failure. */
  signIn(
    provider: IdentityProviderName,
    nonce: string,
  ): Promise<IdentityCredential | null>;
}
