import fs from 'node:fs';
import vm from 'node:vm';

import { version as nitroVersion } from 'react-native-nitro-modules/package.json';

import type { Phone } from './createPhone';
import { createGestureHandlerModule } from './fakes/gestureHandler';
import { SoftwareKeyboard } from './fakes/SoftwareKeyboard';
import { bindNativeObject, createNoOpMethods, HybridObject, rejectUnknownMethods } from './runtime/nativeBindings';
import { Runtime } from './runtime/Runtime';
import { createScheduling } from './runtime/scheduling';
import { type CommandHandler, createFabricBindings } from './views/fabricBindings';
import { LayoutEngine } from './views/LayoutEngine';
import { ViewTree } from './views/ViewTree';

const ERROR_LOG_LEVEL = 3;

/** The views that reach Fabric through its interop layer. */
const LEGACY_VIEW_MANAGERS: Record<string, object> = {
  BVLinearGradient: { NativeProps: { colors: 'NSArray', locations: 'NSArray' }, Commands: {} },
};

export interface AppProcess {
  runtime: Runtime;
  tree: ViewTree;
  keyboard: SoftwareKeyboard;
}

const scriptsByPath = new Map<string, vm.Script>();

/** Compilation is not timed, because a phone loads bytecode. */
function compileBundle(bundlePath: string): vm.Script {
  if (!fs.existsSync(bundlePath)) throw new Error(`${bundlePath} does not exist. Run npm run check:native.`);
  const script =
    scriptsByPath.get(bundlePath) ?? new vm.Script(fs.readFileSync(bundlePath, 'utf8'), { filename: bundlePath });
  scriptsByPath.set(bundlePath, script);
  return script;
}

function installGlobals({ system, modules, hybridObjects }: Phone, { runtime, tree, keyboard }: AppProcess): void {
  const dispatchCommand: CommandHandler = ({ tag, name }, commandName, values) => {
    if (commandName === 'focus' || commandName === 'blur') keyboard.setFocus(commandName === 'focus' ? tag : null);
    else if (commandName === 'scrollTo') tree.scrollView(tag, Number(values[1]));
    else if (commandName === 'scrollToEnd') tree.scrollView(tag, Infinity);
    else if (commandName !== 'setTextAndSelection')
      runtime.recordFailure(`The view command ${name}.${commandName} has no fake`);
  };
  const { uiManager, domModule } = createFabricBindings(tree, dispatchCommand);
  const scheduling = createScheduling(runtime);

  const nitroProxy = bindNativeObject(runtime, 'NitroModulesProxy', {
    ...createNoOpMethods('box'),
    version: nitroVersion,
    createHybridObject(name: string) {
      if (!hybridObjects[name]) runtime.recordFailure(`The hybrid object ${name} has no fake`);
      return new HybridObject(name, hybridObjects[name]);
    },
  });
  const turboModules = {
    ...modules,
    NitroModules: { install: () => void (runtime.realm.NitroModulesProxy = nitroProxy) },
    RNGestureHandlerModule: createGestureHandlerModule(system, tree),
  };
  // These exchange JavaScript values by reference, and call back synchronously.
  const jsiModules = { ...scheduling.modules, NativeDOMCxx: domModule };

  Object.assign(runtime.realm, scheduling.globals, {
    RN$Bridgeless: true,
    RN$registerCallableModule: () => undefined,
    RN$LegacyInterop_UIManager_getConstants: () => structuredClone(LEGACY_VIEW_MANAGERS),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: (name: string) =>
      structuredClone(LEGACY_VIEW_MANAGERS[name] ?? null),
    RN$LegacyInterop_UIManager_getDefaultEventTypes: () => ({}),
    __nativeComponentRegistry__hasComponent: () => true,
    nativeFabricUIManager: rejectUnknownMethods(runtime, 'FabricUIManager', uiManager),
    nativeModuleProxy: Object.fromEntries([
      ...Object.entries(turboModules).map(([name, members]) => [name, bindNativeObject(runtime, name, members)]),
      ...Object.entries(jsiModules).map(([name, members]) => [name, rejectUnknownMethods(runtime, name, members)]),
    ]),
    nativeLoggingHook(message: string, level: number) {
      system.logMessages.push(message);
      if (level >= ERROR_LOG_LEVEL) runtime.recordFailure(message);
    },
  });
}

/** Ends the running process, if any, and schedules the evaluation of the bundle in a new one. It mounts nothing. */
export async function startProcess(phone: Phone, bundlePath: string): Promise<AppProcess> {
  const { system } = phone;
  if (system.runtime) system.terminateApp();
  const script = compileBundle(bundlePath);
  const layoutEngine = await LayoutEngine.create(system.window);
  const runtime = new Runtime(system.eventLoop, () => system.timeZone, system.failures);
  const tree = new ViewTree(runtime, layoutEngine);
  const appProcess = { runtime, tree, keyboard: new SoftwareKeyboard(system, tree) };
  installGlobals(phone, appProcess);
  system.runtime = runtime;
  system.terminationListeners.push(() => layoutEngine.dispose());
  runtime.scheduleTask(() => script.runInContext(runtime.realm));
  return appProcess;
}
