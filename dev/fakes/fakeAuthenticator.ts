import type { AuthenticationResult, Authenticator } from '@/services/authenticator';

export interface FakeAuthenticator extends Authenticator {
  promptMessages: string[];
  /** What `authenticate` answers. A promise keeps the prompt open until it settles. */
  result: AuthenticationResult | Promise<AuthenticationResult>;
  /** While set, `authenticate` rejects with it. */
  error: Error | null;
}

export function createFakeAuthenticator(): FakeAuthenticator {
  const authenticator: FakeAuthenticator = {
    promptMessages: [],
    result: 'authenticated',
    error: null,
    async authenticate(promptMessage) {
      authenticator.promptMessages.push(promptMessage);
      if (authenticator.error) throw authenticator.error;
      return authenticator.result;
    },
  };
  return authenticator;
}
