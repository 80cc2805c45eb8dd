import { createNoOpMethods, HybridObject } from '../runtime/nativeBindings';
import { createNitroImage } from './images';
import type { OperatingSystem } from './OperatingSystem';

const addListener = () => new HybridObject('ListenerSubscription', createNoOpMethods('remove'));

export function createVisionCameraFake(system: OperatingSystem) {
  const state = { isPermissionGranted: true, permissionStatus: 'not-determined', isSessionRunning: false };

  async function capturePhoto(): Promise<HybridObject> {
    if (!state.isSessionRunning) throw new Error('The photo output is not attached to a running session');
    return new HybridObject('Photo', {
      ...createNoOpMethods('dispose'),
      // A portrait photo has the sensor's landscape size, and its conversion rotates it.
      width: 4032,
      height: 3024,
      toImageAsync: async () => createNitroImage(system.sandbox, { width: 3024, height: 4032 }),
    });
  }

  const CameraFactory = {
    get cameraPermissionStatus() {
      return state.permissionStatus;
    },
    requestCameraPermission: () =>
      system.presentDialog('prompt', () => {
        // Android's first refusal leaves the status undetermined.
        if (state.isPermissionGranted) state.permissionStatus = 'authorized';
        else if (system.isIos) state.permissionStatus = 'denied';
        return state.isPermissionGranted;
      }),
    createDeviceFactory: async () =>
      new HybridObject('CameraDeviceFactory', { cameraDevices: [], addOnCameraDevicesChangedListener: addListener }),
    createCameraSession: async () =>
      new HybridObject('CameraSession', {
        addOnErrorListener: addListener,
        configure: async (connections: unknown[]) =>
          Array.from(connections, () => new HybridObject('CameraController', createNoOpMethods('dispose'))),
        start: async () => void (state.isSessionRunning = true),
        stop: async () => void (state.isSessionRunning = false),
      }),
    createOrientationManager: () =>
      new HybridObject('OrientationManager', {
        ...createNoOpMethods('startOrientationUpdates', 'stopOrientationUpdates'),
        currentOrientation: 'up',
      }),
    createPhotoOutput: () => new HybridObject('CameraPhotoOutput', { capturePhoto }),
    createPreviewOutput: () => new HybridObject('CameraPreviewOutput'),
    createTapToFocusGestureController: () => new HybridObject('TapToFocusGestureController'),
    createZoomGestureController: () => new HybridObject('ZoomGestureController'),
  };
  return Object.assign(state, { hybridObjects: { CameraFactory, FrameConverter: {} } });
}
