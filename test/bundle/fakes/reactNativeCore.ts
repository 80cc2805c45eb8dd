import { readProjectFile } from '../../../scripts/check-native/projectFiles';
import { createNoOpMethods, EVENT_EMITTER_METHODS } from '../runtime/nativeBindings';
import type { OperatingSystem } from './OperatingSystem';

const REACT_NATIVE_VERSION = { major: 0, minor: 86, patch: 3 };

/** Returns the feature flags that a release build compiles in. */
function readFeatureFlags(): object {
  const definitions = ['Defaults', 'OverridesOSSStable'].flatMap(suffix => {
    const header = readProjectFile(
      `node_modules/react-native/ReactCommon/react/featureflags/ReactNativeFeatureFlags${suffix}.h`,
    );
    return [...header.matchAll(/(\w+)\(\) override\s*\{\s*return ([^;]+);/g)];
  });
  return Object.fromEntries(definitions.map(([, name, value = '']) => [name, () => JSON.parse(value)]));
}

const FEATURE_FLAGS = readFeatureFlags();

/** An animation jumps to its end value. */
function createAnimatedModule() {
  const valuesByNodeTag = new Map<number, number | undefined>();
  return {
    ...EVENT_EMITTER_METHODS,
    ...createNoOpMethods('startOperationBatch', 'finishOperationBatch', 'stopAnimation', 'restoreDefaultValues'),
    ...createNoOpMethods('connectAnimatedNodes', 'disconnectAnimatedNodes', 'dropAnimatedNode'),
    ...createNoOpMethods('connectAnimatedNodeToView', 'disconnectAnimatedNodeFromView'),
    ...createNoOpMethods('addAnimatedEventToView', 'removeAnimatedEventFromView'),
    ...createNoOpMethods('startListeningToAnimatedNodeValue', 'stopListeningToAnimatedNodeValue'),
    createAnimatedNode: (tag: number, { value }: { value?: number }) => void valuesByNodeTag.set(tag, value),
    setAnimatedNodeValue: (tag: number, value: number) => void valuesByNodeTag.set(tag, value),
    getValue: (tag: number, callback: (value?: number) => void) => callback(valuesByNodeTag.get(tag)),
    startAnimatingNode(_id: number, tag: number, { toValue }: { toValue: number }, onEnd: (result: object) => void) {
      valuesByNodeTag.set(tag, toValue);
      onEnd({ finished: true, value: toValue });
    },
  };
}

export function createReactNativeCoreFake(system: OperatingSystem) {
  const state = {
    announcements: [] as string[],
    /** What React Native passes to the system's log and crash report. */
    reportedExceptions: [] as object[],
    settingsOpenCount: 0,
  };
  const { window } = system;
  const reportDisabled = (callback: (isEnabled: boolean) => void) => callback(false);
  const announceMessage = (message: string) => void state.announcements.push(message);
  const linking = {
    ...EVENT_EMITTER_METHODS,
    getInitialURL: async () => null,
    openSettings: async () => void state.settingsOpenCount++,
  };

  const iosModules = {
    AccessibilityManager: {
      announceForAccessibility: announceMessage,
      announceForAccessibilityWithOptions: announceMessage,
      getCurrentReduceMotionState: reportDisabled,
      getCurrentVoiceOverState: reportDisabled,
    },
    KeyboardObserver: EVENT_EMITTER_METHODS,
    LinkingManager: linking,
    NativeAnimatedTurboModule: createAnimatedModule(),
    PlatformConstants: {
      getConstants: () => ({
        osVersion: '18.0',
        systemName: 'iOS',
        interfaceIdiom: 'phone',
        reactNativeVersion: REACT_NATIVE_VERSION,
      }),
    },
  };
  const androidModules = {
    AccessibilityInfo: {
      announceForAccessibility: announceMessage,
      isReduceMotionEnabled: reportDisabled,
      isTouchExplorationEnabled: reportDisabled,
    },
    DeviceEventManager: { invokeDefaultBackPressHandler: () => system.setAppState('background') },
    HeadlessJsTaskSupport: createNoOpMethods('notifyTaskFinished'),
    IntentAndroid: linking,
    NativeAnimatedModule: createAnimatedModule(),
    PlatformConstants: {
      getConstants: () => ({ Version: 36, Release: '16', uiMode: 'normal', reactNativeVersion: REACT_NATIVE_VERSION }),
    },
    SoundManager: createNoOpMethods('playTouchSound'),
  };
  const modules = {
    ...(system.isIos ? iosModules : androidModules),
    Appearance: { ...EVENT_EMITTER_METHODS, getColorScheme: () => 'light' },
    AppState: {
      ...EVENT_EMITTER_METHODS,
      getConstants: () => ({ initialAppState: system.appState }),
      getCurrentAppState: (callback: (result: object) => void) => callback({ app_state: system.appState }),
    },
    DeviceInfo: { getConstants: () => ({ Dimensions: { window, screen: window }, isEdgeToEdge: true }) },
    ExceptionsManager: {
      reportException(report: { message: string; isFatal: boolean }) {
        state.reportedExceptions.push(report);
        system.failures.push(report.message);
        if (report.isFatal) system.terminateApp();
      },
    },
    I18nManager: { getConstants: () => ({ isRTL: false, doLeftAndRightSwapInRTL: true }) },
    ImageLoader: {},
    NativeReactNativeFeatureFlagsCxx: FEATURE_FLAGS,
    SourceCode: { getConstants: () => ({ scriptURL: 'file:///app/main.jsbundle' }) },
    StatusBarManager: {
      ...createNoOpMethods('setStyle', 'setHidden', 'setColor', 'setTranslucent', 'setNetworkActivityIndicatorVisible'),
      getConstants: () => ({ HEIGHT: 47, DEFAULT_BACKGROUND_COLOR: 0 }),
    },
  };
  return Object.assign(state, { modules });
}
