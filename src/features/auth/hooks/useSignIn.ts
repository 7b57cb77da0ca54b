import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { language } from '../../../i18n';
import { ApiError } from '../../../services/api';
import { useApi, useStartSession } from '../../../services/data';
import {
  type IdentityCredential,
  type IdentityProviderName,
  useDeviceServices,
} from '../../../services/device';
import { getLocaleCurrency } from '../../../shared/utils';

interface Identity extends IdentityCredential {
  provider: IdentityProviderName;
  nonce: string;
}

type SignInAction =
  | { type: 'requestCode'; email: string }
  | { type: 'verifyCode'; email: string; code: string }
  | { type: IdentityProviderName };

export interface CodeRequest {
  email: string;
  /** Counts up with each resend. */
  requestNumber: number;
}

export interface SignInFlow {
  providers: IdentityProviderName[];
  /** Null until a code was sent. */
  codeRequest: CodeRequest | null;
  /** The provider whose sign-in the server accepts only together with an e-mail code. */
  unconfirmedProvider: IdentityProviderName | null;
  pendingAction: SignInAction['type'] | null;
  error: Error | null;
  runAction(action: SignInAction): void;
  clearError(): void;
  returnToEmail(): void;
}

export function useSignIn(): SignInFlow {
  const api = useApi();
  const startSession = useStartSession();
  const { identityProvider } = useDeviceServices();
  const [codeRequest, setCodeRequest] = useState<CodeRequest | null>(null);
  const [unconfirmedIdentity, setUnconfirmedIdentity] =
    useState<Identity | null>(null);
  const defaultCurrency = getLocaleCurrency();

  async function requestCode(email: string): Promise<void> {
    await api.auth.requestCode({ email, language });
    setCodeRequest(previous => ({
      email,
      requestNumber: (previous?.requestNumber ?? 0) + 1,
    }));
  }

  async function verifyCode(email: string, code: string): Promise<void> {
    const request = { email, code, defaultCurrency };
    const session = unconfirmedIdentity
      ? await api.auth.verifyIdentity({ ...unconfirmedIdentity, ...request })
      : await api.auth.verifyCode(request);
    await startSession(session);
  }

  async function signInWithProvider(
    provider: IdentityProviderName,
  ): Promise<void> {
    setUnconfirmedIdentity(null);
    const { nonce } = await api.auth.createNonce();
    const credential = await identityProvider.signIn(provider, nonce);
    if (credential === null) {
      return;
    }
    const identity = { ...credential, provider, nonce };
    try {
      await startSession(
        await api.auth.verifyIdentity({ ...identity, defaultCurrency }),
      );
    } catch (error) {
      if (
        !(error instanceof ApiError && error.code === 'email_code_required')
      ) {
        throw error;
      }
      setUnconfirmedIdentity(identity);
      if (error.email) {
        await requestCode(error.email);
      }
    }
  }

  const mutation = useMutation({
    mutationFn: (action: SignInAction) => {
      switch (action.type) {
        case 'requestCode':
          return requestCode(action.email);
        case 'verifyCode':
          return verifyCode(action.email, action.code);
        default:
          return signInWithProvider(action.type);
      }
    },
  });

  return {
    providers: identityProvider.getAvailableProviders(),
    codeRequest,
    unconfirmedProvider: unconfirmedIdentity?.provider ?? null,
    pendingAction: mutation.isPending ? mutation.variables.type : null,
    error: mutation.error,
    runAction: action => {
      if (!mutation.isPending) {
        mutation.mutate(action);
      }
    },
    clearError: () => {
      if (mutation.isError) {
        mutation.reset();
      }
    },
    returnToEmail: () => {
      mutation.reset();
      setCodeRequest(null);
      setUnconfirmedIdentity(null);
    },
  };
}
