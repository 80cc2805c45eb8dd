import 'react-native-gesture-handler/jestSetup';

// The test renderer has no native views, so a stack transition needs a stand-in for their handles.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererImplementation'),
  findNodeHandle: () => 1,
}));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Screens run on real timers and real I/O here, so updates also arrive between act() scopes.
const IGNORED_MESSAGES = /not wrapped in act|InteractionManager has been deprecated/;

for (const level of ['warn', 'error']) {
  const logMessage = console[level];
  console[level] = (...values) => {
    if (!IGNORED_MESSAGES.test(String(values[0]))) logMessage(...values);
  };
}
