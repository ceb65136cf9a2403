import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';

/** `not_enrolled` means that the phone has no passcode, and therefore no biometrics either. */
export type AuthenticationResult = 'authenticated' | 'cancelled' | 'failed' | 'not_enrolled';

export interface Authenticator {
  /** Asks for the phone's biometrics, with its passcode as the fallback. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
}

const CANCELLATION_ERRORS: readonly LocalAuthenticationError[] = [
  'app_cancel',
  'system_cancel',
  'user_cancel',
];

export function createAuthenticator(): Authenticator {
  return {
    async authenticate(promptMessage) {
      if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'not_enrolled';
      const result = await authenticateAsync({ promptMessage, requireConfirmation: false });
      if (result.success) return 'authenticated';
      return CANCELLATION_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
    },
  };
}
