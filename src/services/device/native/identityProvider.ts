import { appleAuth } from '@invertase/react-native-apple-authentication';
import { Platform } from 'react-native';
import { GoogleOneTapSignIn } from 'react-native-nitro-google-signin';
import type {
  IdentityCredential,
  IdentityProvider,
  IdentityProviderName,
} from '../identityProvider';

/** OAuth client ids. An empty one switches Google sign-in off. */
export interface GoogleClientIds {
  googleWebClientId: string;
  googleIosClientId: string;
}

async function signInWithApple(
  nonce: string,
): Promise<IdentityCredential | null> {
  try {
    // The library hashes `nonce` with SHA-256.
    const { identityToken, authorizationCode } = await appleAuth.performRequest(
      {
        requestedOperation: appleAuth.Operation.LOGIN,
        requestedScopes: [appleAuth.Scope.EMAIL],
        nonce,
      },
    );
    if (!identityToken) {
      throw new Error('Apple returned no identityToken');
    }
    return { identityToken, authorizationCode: authorizationCode ?? undefined };
  } catch (error) {
    if ((error as { code?: string }).code === appleAuth.Error.CANCELED) {
      return null;
    }
    throw error;
  }
}

async function signInWithGoogle(
  clientIds: GoogleClientIds,
  nonce: string,
): Promise<IdentityCredential | null> {
  GoogleOneTapSignIn.configure({
    webClientId: clientIds.googleWebClientId,
    iosClientId: clientIds.googleIosClientId,
    nonce,
  });
  await GoogleOneTapSignIn.checkPlayServices();
  const { type, data } = await GoogleOneTapSignIn.presentExplicitSignIn();
  if (type === 'cancelled') {
    return null;
  }
  if (!data) {
    throw new Error(`Google sign-in ended with ${type}`);
  }
  // The server's session replaces Google's, which would outlive a sign-out.
  await GoogleOneTapSignIn.signOut();
  return { identityToken: data.idToken };
}

function getAvailableProviders(
  clientIds: GoogleClientIds,
): IdentityProviderName[] {
  const providers: IdentityProviderName[] = [];
  const isIos = Platform.OS === 'ios';
  if (isIos && appleAuth.isSupported) {
    providers.push('apple');
  }
  if (clientIds.googleWebClientId && (!isIos || clientIds.googleIosClientId)) {
    providers.push('google');
  }
  return providers;
}

export function createIdentityProvider(
  clientIds: GoogleClientIds,
): IdentityProvider {
  return {
    getAvailableProviders: () => getAvailableProviders(clientIds),
    signIn: (provider, nonce) =>
      provider === 'apple'
        ? signInWithApple(nonce)
        : signInWithGoogle(clientIds, nonce),
  };
}
