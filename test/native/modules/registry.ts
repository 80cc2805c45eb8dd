// The mocks in this directory replace only the compiled half of each library. Its JavaScript runs unmodified.
// A test imports a mock before the adapter, because most libraries look up their native module when they load.

import { NativeModules } from 'react-native';

const mockHybridObjects = new Map<string, object>();

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: (name: string) => mockHybridObjects.get(name) },
  getHostComponent: (name: string) => name,
}));

export function registerNativeModule<Module extends object>(name: string, module: Module): Module {
  NativeModules[name] = Object.assign(module, { addListener: jest.fn(), removeListeners: jest.fn() });
  return module;
}

export function registerHybridObject<HybridObject extends object>(name: string, object: HybridObject): HybridObject {
  mockHybridObjects.set(name, object);
  return object;
}

export function createNativeError(code: string): Error {
  return Object.assign(new Error(`Native error ${code}`), { code });
}
