import type { Authenticator } from '../../platform/Authenticator';

/** Resolves to true without a prompt if the device passcode was removed, which would otherwise lock the user out. */
export async function verifyOwner(authenticator: Authenticator, promptTitle: string): Promise<boolean> {
  const isDeviceSecure = await authenticator.isDeviceSecure().catch(() => true);
  return !isDeviceSecure || authenticator.authenticateUser(promptTitle);
}
