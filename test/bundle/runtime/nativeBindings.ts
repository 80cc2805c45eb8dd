import type { Runtime } from './Runtime';

/** An asynchronous result arrives after the renders that are already scheduled, as it does from a native thread. */
export const NATIVE_LATENCY_MS = 0.25;

/** Promises, Babel and React read these from any object. */
const PROBED_PROPERTY_PATTERN = /^(then|toJSON|__esModule|\$\$typeof)$/;

/** A Nitro object. It crosses into the bundle by reference, and every other value as a copy. */
export class HybridObject {
  constructor(
    readonly name: string,
    readonly members: object = {},
  ) {}
}

/** Returns methods that accept a call and do nothing, for effects that no test observes. */
export function createNoOpMethods(...names: string[]): Record<string, () => void> {
  return Object.fromEntries(names.map(name => [name, () => undefined]));
}

export const EVENT_EMITTER_METHODS = createNoOpMethods('addListener', 'removeListeners');

export function createNativeError(code: string, message = code): Error {
  return Object.assign(new Error(message), { code });
}

/** Returns `members` with every other method replaced by one that fails the run, even if its caller catches the error. */
export function rejectUnknownMethods(runtime: Runtime, ownerName: string, members: object): object {
  return new Proxy(members, {
    get(target, name) {
      if (name in target || typeof name === 'symbol' || PROBED_PROPERTY_PATTERN.test(name))
        return Reflect.get(target, name);
      return () => {
        const error = new runtime.realm.Error(`The native method ${ownerName}.${name} has no fake`);
        runtime.recordFailure(error);
        throw error;
      };
    },
  });
}

/** Copies `value` into the bundle's realm, so that it has none of Node's built-in methods. */
export function convertValue(runtime: Runtime, value: unknown): unknown {
  const { realm } = runtime;
  if (typeof value !== 'object' || value === null) return value;
  if (value instanceof HybridObject) return bindNativeObject(runtime, value.name, value.members);
  if (Array.isArray(value)) return realm.Array.from(value, item => convertValue(runtime, item));
  if (value instanceof Error)
    return Object.assign(new realm.Error(value.message), { code: Reflect.get(value, 'code') });
  if (value instanceof Promise) {
    return new realm.Promise((resolve, reject) =>
      value.then(bindCallback(runtime, resolve), bindCallback(runtime, reject)),
    );
  }
  return realm.Object.fromEntries(Object.entries(value).map(([key, item]) => [key, convertValue(runtime, item)]));
}

function bindCallback(runtime: Runtime, callback: CallableFunction) {
  return (...values: unknown[]): void => {
    const convertedValues = values.map(value => convertValue(runtime, value));
    runtime.scheduleTask(() => callback(...convertedValues), NATIVE_LATENCY_MS);
  };
}

function bindMethod(runtime: Runtime, method: CallableFunction) {
  return (...values: unknown[]) =>
    runtime.runNative(() => {
      try {
        const result = method(
          ...values.map(value => (typeof value === 'function' ? bindCallback(runtime, value) : value)),
        );
        return convertValue(runtime, result);
      } catch (error) {
        throw convertValue(runtime, error);
      }
    });
}

/** Exposes a fake to the bundle. Its promises and callbacks settle in later tasks. */
export function bindNativeObject(runtime: Runtime, name: string, members: object): object {
  const boundMembers = new Proxy(members, {
    get(target, key) {
      const member: unknown = Reflect.get(target, key);
      return typeof member === 'function' && Object.hasOwn(target, key)
        ? bindMethod(runtime, member)
        : convertValue(runtime, member);
    },
  });
  return rejectUnknownMethods(runtime, name, boundMembers);
}
