import '../../../../test/nativeLibraries';
import { appleAuth } from '@invertase/react-native-apple-authentication';
import { Platform } from 'react-native';
import { GoogleOneTapSignIn } from 'react-native-nitro-google-signin';
import { createIdentityProvider } from './identityProvider';

const provider = createIdentityProvider({
  googleWebClientId: 'web-id',
  googleIosClientId: 'ios-id',
});

test.each([
  ['web-id', 'ios-id', { ios: ['apple', 'google'], android: ['google'] }],
  ['web-id', '', { ios: ['apple'], android: ['google'] }],
  ['', '', { ios: ['apple'], android: [] }],
])(
  'the client ids "%s" and "%s" decide the providers',
  (googleWebClientId, googleIosClientId, expected) => {
    expect(
      createIdentityProvider({
        googleWebClientId,
        googleIosClientId,
      }).getAvailableProviders(),
    ).toEqual(expected[Platform.OS]);
  },
);

describe('Apple', () => {
  test('the token and the authorization code are returned for the nonce', async () => {
    const credential = { identityToken: 'token', authorizationCode: 'code' };
    appleAuth.performRequest.mockResolvedValue(credential);
    expect(await provider.signIn('apple', 'nonce')).toEqual(credential);
    expect(appleAuth.performRequest.mock.lastCall[0].nonce).toBe('nonce');
  });

  test('cancellation resolves to null', async () => {
    appleAuth.performRequest.mockRejectedValue({ code: '1001' });
    expect(await provider.signIn('apple', 'nonce')).toBeNull();
  });

  test('a failed authorization rejects', async () => {
    appleAuth.performRequest.mockRejectedValue({ code: '1004' });
    await expect(provider.signIn('apple', 'nonce')).rejects.toEqual({
      code: '1004',
    });
  });
});

describe('Google', () => {
  test('the token is returned for the nonce', async () => {
    GoogleOneTapSignIn.presentExplicitSignIn.mockResolvedValue({
      type: 'success',
      data: { idToken: 'token' },
    });
    expect(await provider.signIn('google', 'nonce')).toEqual({
      identityToken: 'token',
    });
    expect(GoogleOneTapSignIn.configure).toHaveBeenCalledWith({
      webClientId: 'web-id',
      iosClientId: 'ios-id',
      nonce: 'nonce',
    });
  });

  test('cancellation resolves to null', async () => {
    GoogleOneTapSignIn.presentExplicitSignIn.mockResolvedValue({
      type: 'cancelled',
      data: null,
    });
    expect(await provider.signIn('google', 'nonce')).toBeNull();
  });

  test('a device without a Google account rejects', async () => {
    GoogleOneTapSignIn.presentExplicitSignIn.mockResolvedValue({
      type: 'noSavedCredentialFound',
      data: null,
    });
    await expect(provider.signIn('google', 'nonce')).rejects.toThrow(
      'noSavedCredentialFound',
    );
  });
});
