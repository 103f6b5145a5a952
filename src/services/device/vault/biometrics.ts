import * as LocalAuthentication from 'expo-local-authentication';

export type AuthenticationResult = 'succeeded' | 'cancelled' | 'failed' | 'no_passcode';

export interface AuthenticationPrompt {
  promptMessage: string;
  cancelLabel: string;
}

export interface BiometricService {
  hasPasscode(): Promise<boolean>;
  /** Asks for biometrics, with the device passcode as the fallback. */
  authenticate(prompt: AuthenticationPrompt): Promise<AuthenticationResult>;
}

const CANCELLATION_ERRORS: LocalAuthentication.LocalAuthenticationError[] = [
  'user_cancel',
  'system_cancel',
  'app_cancel',
];

async function hasPasscode(): Promise<boolean> {
  const level = await LocalAuthentication.getEnrolledLevelAsync();
  return level !== LocalAuthentication.SecurityLevel.NONE;
}

export const deviceBiometrics: BiometricService = {
  hasPasscode,
  async authenticate(prompt) {
    const result = await LocalAuthentication.authenticateAsync(prompt);
    if (result.success) return 'succeeded';
    if (CANCELLATION_ERRORS.includes(result.error)) return 'cancelled';
    // The platforms report a missing passcode under different error codes.
    return (await hasPasscode()) ? 'failed' : 'no_passcode';
  },
};
