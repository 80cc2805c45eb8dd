import { authenticateWithOptions, isSensorAvailable } from '@sbaiahmed1/react-native-biometrics';

import type { Authenticator } from '../platform/Authenticator';

export const authenticator: Authenticator = {
  isDeviceSecure: async () => (await isSensorAvailable()).isDeviceSecure === true,

  // The library rejects on both failure and cancellation.
  authenticateUser: title =>
    authenticateWithOptions({ title, allowDeviceCredentials: true }).then(
      ({ success }) => success === true,
      () => false,
    ),
};
