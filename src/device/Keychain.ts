export type BiometryType = 'faceId' | 'touchId' | 'fingerprint' | 'other';

/** 'unavailable' covers a system lockout, and a token that a change of biometrics invalidated. */
export type BiometricError = 'cancelled' | 'failed' | 'unavailable';

export type BiometricResult =
  { token: string; error?: undefined } | { error: BiometricError };

/** Holds one session token: unprotected, or protected by biometric access control. */
export interface Keychain {
  /** Returns null for a protected token. */
  readToken(): Promise<string | null>;
  saveToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
  /** Returns null when the device has no biometrics that the app may use. */
  getBiometryType(): Promise<BiometryType | null>;
  hasProtectedToken(): Promise<boolean>;
  /** Shows the system's biometric prompt. */
  readProtectedToken(): Promise<BiometricResult>;
  /** Shows the prompt on Android only. */
  saveProtectedToken(token: string): Promise<BiometricResult>;
}
