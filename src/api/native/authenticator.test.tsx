import { createNativeError } from '../../../test/native/modules/registry';
import { biometricsModule } from '../../../test/native/modules/systemDialogs';
import { authenticator } from './authenticator';

test('a passcode without biometrics makes the device secure', async () => {
  expect(await authenticator.isDeviceSecure()).toBe(false);
  biometricsModule.isSensorAvailable.mockResolvedValueOnce({ available: false, isDeviceSecure: true });
  expect(await authenticator.isDeviceSecure()).toBe(true);
});

test('the prompt accepts the device passcode', async () => {
  biometricsModule.authenticateWithOptions.mockImplementationOnce(async options => ({
    success: options.allowDeviceCredentials,
  }));
  expect(await authenticator.authenticateUser('Unlock Firn')).toBe(true);
});

test('failure and cancellation resolve to false', async () => {
  biometricsModule.authenticateWithOptions.mockResolvedValueOnce({ success: false });
  expect(await authenticator.authenticateUser('Unlock Firn')).toBe(false);
  biometricsModule.authenticateWithOptions.mockRejectedValueOnce(createNativeError('USER_CANCEL'));
  expect(await authenticator.authenticateUser('Unlock Firn')).toBe(false);
});
