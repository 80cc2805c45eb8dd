import { registerNativeModule } from './registry';

// These modules present system UI, so each test supplies the user's response.

export const biometricsModule = registerNativeModule('ReactNativeBiometrics', {
  isSensorAvailable: jest.fn().mockResolvedValue({ available: false, isDeviceSecure: false }),
  authenticateWithOptions: jest.fn(),
});

export const documentPickerModule = registerNativeModule('RNDocumentPicker', {
  pick: jest.fn(),
  // Android chooses the destination in this separate call.
  saveDocument: async (options: object) => options,
  writeDocuments: jest.fn(),
});

export const imagePickerModule = registerNativeModule('ImagePicker', { launchImageLibrary: jest.fn() });

export const shareModule = registerNativeModule('RNShare', {
  getConstants: () => ({}),
  isBase64File: async () => false,
  open: jest.fn(),
});

export const androidDatePickerModule = registerNativeModule('RNCDatePicker', { open: jest.fn(), dismiss: jest.fn() });
export const androidTimePickerModule = registerNativeModule('RNCTimePicker', { open: jest.fn(), dismiss: jest.fn() });
registerNativeModule('RNCMaterialDatePicker', {});
registerNativeModule('RNCMaterialTimePicker', {});
