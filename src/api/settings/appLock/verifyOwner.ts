import type { JournalContext } from '../../JournalContext';

/** Resolves to true without a prompt if the device passcode was removed, which would otherwise lock the user out. */
export async function verifyOwner(
  { authenticator, errorReporter }: JournalContext,
  promptTitle: string,
): Promise<boolean> {
  const isDeviceSecure = (await authenticator.isDeviceSecure().catch(errorReporter.reportError)) ?? true;
  return !isDeviceSecure || authenticator.authenticateUser(promptTitle);
}
