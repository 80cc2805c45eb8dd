import vm from 'node:vm';

import { createHermesRealm, type Realm } from './createHermesRealm';
import type { EventLoop, Task } from './EventLoop';

/** Hermes reports a rejection as unhandled after this delay. */
const REJECTION_DELAY_MS = 2000;

/** Evaluating any script drains the microtask queue of its realm. */
const EMPTY_SCRIPT = new vm.Script('');

const runtimesByPromisePrototype = new WeakMap<object, Runtime>();

function routeUnhandledRejection(reason: unknown, promise: Promise<unknown>): void {
  const runtime = runtimesByPromisePrototype.get(Object.getPrototypeOf(promise));
  if (!runtime) throw reason;
  runtime.handleRejection(reason);
}

/** The JavaScript thread of one app process. */
export class Runtime {
  readonly realm: Realm;
  /** CPU time spent in the bundle's own code. Unlike elapsed time, it excludes the machine's other processes. */
  javaScriptMs = 0;
  isTerminated = false;
  private isInBundle = false;
  private switchedAt = 0;
  private onUnhandled?: (id: number, reason: unknown) => void;

  constructor(
    readonly eventLoop: EventLoop,
    getTimeZone: () => string,
    private readonly failures: string[],
  ) {
    this.realm = createHermesRealm({ getNow: () => eventLoop.now, getTimeZone });
    Object.assign(this.realm, {
      HermesInternal: {
        hasPromise: () => true,
        enablePromiseRejectionTracker: (options: { onUnhandled: Runtime['onUnhandled'] }) => {
          this.onUnhandled = options.onUnhandled;
        },
      },
    });
    runtimesByPromisePrototype.set(this.realm.Promise.prototype, this);
    // The listener of Node's test runner would take the bundle's rejections for the test's own.
    process.removeAllListeners('unhandledRejection').on('unhandledRejection', routeUnhandledRejection);
  }

  /** Schedules `callback` as a task of the JavaScript thread, followed by its microtasks. */
  scheduleTask(callback: () => unknown, delayMs = 0): Task {
    return this.eventLoop.scheduleTask(() => {
      if (this.isTerminated) return;
      this.runTimed(true, () => {
        this.runGuarded(callback);
        EMPTY_SCRIPT.runInContext(this.realm);
      });
    }, delayMs);
  }

  /** Passes an error of `callback` to the global handler, as React Native's JsErrorHandler does. */
  runGuarded(callback: () => unknown): void {
    try {
      callback();
    } catch (error) {
      this.recordFailure(error);
      (this.realm.ErrorUtils as { reportFatalError(error: unknown): void } | undefined)?.reportFatalError(error);
    }
  }

  /** Runs work that a phone does natively, and excludes it from `javaScriptMs`. */
  runNative<Result>(operation: () => Result): Result {
    return this.runTimed(false, operation);
  }

  recordFailure(error: unknown): void {
    this.failures.push(String((error as Error | undefined)?.stack ?? error));
  }

  handleRejection(reason: unknown): void {
    this.recordFailure(reason);
    this.scheduleTask(() => this.onUnhandled?.(0, reason), REJECTION_DELAY_MS);
  }

  private runTimed<Result>(isInBundle: boolean, operation: () => Result): Result {
    const wasInBundle = this.isInBundle;
    this.switchTimer(isInBundle);
    try {
      return operation();
    } finally {
      this.switchTimer(wasInBundle);
    }
  }

  private switchTimer(isInBundle: boolean): void {
    const { user, system } = process.cpuUsage();
    const now = (user + system) / 1000;
    if (this.isInBundle) this.javaScriptMs += now - this.switchedAt;
    this.isInBundle = isInBundle;
    this.switchedAt = now;
  }
}
