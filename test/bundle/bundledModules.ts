import { getBundlePath, listBundledModules } from '../../scripts/check-native/bundleFiles';
import { AppDriver } from './AppDriver';
import type { Phone } from './createPhone';
import { startProcess } from './startProcess';

/** The index of `module` among the parameters of a Metro module factory. */
const MODULE_PARAMETER_INDEX = 4;

type ModuleFactory = (...parameters: { exports: object }[]) => void;
type DefineModule = (factory: ModuleFactory, id: number, dependencyIds: number[]) => void;

/** Launches the app, and calls `onEvaluated` with the path and exports of each module that it evaluates. */
export async function launchAppWithModuleHook(
  phone: Phone,
  onEvaluated: (modulePath: string, exports: object) => void,
): Promise<AppDriver> {
  const bundlePath = getBundlePath(phone.system.platform);
  const modulePaths = listBundledModules(bundlePath);
  const app = new AppDriver(phone, await startProcess(phone, bundlePath));
  let defineModule: DefineModule;
  const defineObservedModule: DefineModule = (factory, id, dependencyIds) =>
    defineModule(
      (...parameters) => {
        factory(...parameters);
        onEvaluated(modulePaths[id] ?? '', parameters[MODULE_PARAMETER_INDEX]?.exports ?? {});
      },
      id,
      dependencyIds,
    );
  Object.defineProperty(app.process.runtime.realm, '__d', {
    get: () => defineObservedModule,
    set: value => (defineModule = value),
  });
  await app.mountApp();
  return app;
}

/** Runs `operation` on a module of the running app, for an adapter's behaviour that no screen can provoke. */
export async function callModule<Exports, Result = unknown>(
  app: AppDriver,
  modulePath: string,
  operation: (exports: Exports) => Result | Promise<Result>,
): Promise<Result> {
  const { runtime } = app.process;
  const id = listBundledModules(getBundlePath(app.phone.system.platform)).indexOf(modulePath);
  if (id < 0) throw new Error(`modulePath ${modulePath} is not in the bundle`);
  const requireModule = runtime.realm.__r as (id: number) => Exports;
  const result = new Promise<Result>(resolve => runtime.scheduleTask(() => resolve(operation(requireModule(id)))));
  await Promise.allSettled([result, app.waitUntilIdle()]);
  return structuredClone(await result);
}
