import { createNativeError, EVENT_EMITTER_METHODS } from '../runtime/nativeBindings';
import type { OperatingSystem } from './OperatingSystem';

/** A phone with a passcode and no enrolled face or fingerprint. */
export function createBiometricsFake(system: OperatingSystem) {
  const state = { isCancelling: false, promptCount: 0 };
  const ReactNativeBiometrics = {
    ...EVENT_EMITTER_METHODS,
    isSensorAvailable: async () => ({ available: false, isDeviceSecure: true }),
    authenticateWithOptions: ({ allowDeviceCredentials }: { allowDeviceCredentials?: boolean }) =>
      system.presentDialog('prompt', () => {
        state.promptCount += 1;
        if (!allowDeviceCredentials) throw createNativeError('BIOMETRY_NOT_ENROLLED');
        if (state.isCancelling) throw createNativeError(system.isIos ? 'USER_CANCEL' : 'USER_CANCELED');
        return { success: true };
      }),
  };
  return Object.assign(state, { modules: { ReactNativeBiometrics } });
}
