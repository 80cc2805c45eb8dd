import vm from 'node:vm';

import type { Task } from './EventLoop';
import type { Runtime } from './Runtime';

const FRAME_MS = 16;
const NORMAL_PRIORITY = 3;

/** `performance.now()` counts from the phone's boot. Near 0, ScrollView would take itself to be still scrolling. */
const UPTIME_AT_LAUNCH_MS = 60_000;

type Callback = (...values: unknown[]) => unknown;

/** Returns the globals and modules of React Native's TimerManager and RuntimeScheduler. */
export function createScheduling(runtime: Runtime) {
  const { eventLoop, realm } = runtime;
  const bootTime = eventLoop.now - UPTIME_AT_LAUNCH_MS;
  const getUptimeMs = () => eventLoop.now - bootTime;
  const tasksById = new Map<number, Task>();
  let timerCount = 0;

  function startTimer(callback: () => unknown, delayMs = 0, id = ++timerCount): number {
    tasksById.set(
      id,
      runtime.scheduleTask(() => tasksById.delete(id) && callback(), Math.max(delayMs || 0, 0)),
    );
    return id;
  }

  function startInterval(callback: () => unknown, intervalMs = 0, id = ++timerCount): number {
    return startTimer(() => startInterval(callback, intervalMs, id) && callback(), Math.max(intervalMs, 1), id);
  }

  /** A scheduler callback can return its continuation. */
  function scheduleCallback(callback: Callback, id = ++timerCount): number {
    return startTimer(
      () => {
        const continuation = callback(false);
        if (typeof continuation === 'function') scheduleCallback(continuation as Callback, id);
      },
      0,
      id,
    );
  }

  function cancelTimer(id: number): void {
    eventLoop.cancelTask(tasksById.get(id));
    tasksById.delete(id);
  }

  // A microtask joins the queue of the realm that created its function.
  const createQueueMicrotask = vm.runInContext(
    'run => callback => void Promise.resolve().then(() => run(callback))',
    realm,
  );

  return {
    globals: {
      setTimeout: (callback: Callback, delayMs?: number, ...values: unknown[]) =>
        startTimer(() => callback(...values), delayMs),
      setInterval: (callback: Callback, intervalMs?: number) => startInterval(callback, intervalMs),
      requestAnimationFrame: (callback: Callback) => startTimer(() => callback(getUptimeMs()), FRAME_MS),
      clearTimeout: cancelTimer,
      clearInterval: cancelTimer,
      cancelAnimationFrame: cancelTimer,
      nativePerformanceNow: getUptimeMs,
      nativeRuntimeScheduler: {
        unstable_ImmediatePriority: 1,
        unstable_UserBlockingPriority: 2,
        unstable_NormalPriority: NORMAL_PRIORITY,
        unstable_LowPriority: 4,
        unstable_IdlePriority: 5,
        unstable_scheduleCallback: (_priority: number, callback: Callback) => scheduleCallback(callback),
        unstable_cancelCallback: cancelTimer,
        unstable_getCurrentPriorityLevel: () => NORMAL_PRIORITY,
        unstable_shouldYield: () => false,
        unstable_requestPaint: () => undefined,
        unstable_now: getUptimeMs,
      },
    },
    modules: {
      NativeMicrotasksCxx: {
        queueMicrotask: createQueueMicrotask((callback: Callback) => runtime.runGuarded(callback)),
      },
      NativeIdleCallbacksCxx: {
        requestIdleCallback: (callback: Callback) =>
          startTimer(() => callback({ didTimeout: false, timeRemaining: () => 50 }), 1),
        cancelIdleCallback: cancelTimer,
      },
    },
  };
}
