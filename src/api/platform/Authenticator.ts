export interface Authenticator {
  /** Resolves to whether the device has a passcode, with or without biometrics. */
  isDeviceSecure(): Promise<boolean>;
  /** Prompts for biometrics or the passcode. Resolves to false on failure or cancellation. */
  authenticateUser(promptTitle: string): Promise<boolean>;
}
