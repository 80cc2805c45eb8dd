import { EventLoop } from '../runtime/EventLoop';
import { convertValue } from '../runtime/nativeBindings';
import type { Runtime } from '../runtime/Runtime';
import type { WindowMetrics } from '../views/LayoutEngine';
import { Sandbox } from './Sandbox';

export const PLATFORMS = ['ios', 'android'] as const;

export type Platform = (typeof PLATFORMS)[number];
type AppState = 'active' | 'inactive' | 'background';

export interface SystemOptions {
  platform: Platform;
  /** An ISO 8601 time with an offset. */
  now?: string;
  /** An IANA name. */
  timeZone?: string;
  window?: Partial<WindowMetrics>;
}

const DIALOG_DURATION_MS = 400;

/** The state that all native libraries share. It outlives an app process. */
export class OperatingSystem {
  readonly platform: Platform;
  readonly isIos: boolean;
  readonly eventLoop: EventLoop;
  readonly sandbox: Sandbox;
  readonly window: WindowMetrics;
  /** Called when the app process ends, to drop the native state that lives in its memory. */
  readonly terminationListeners: (() => void)[] = [];
  /** The documents of Android's content providers, by `content://` URI. */
  readonly contentDocuments = new Map<string, Buffer>();
  /** What the app has written to logcat or the unified log. */
  readonly logMessages: string[] = [];
  /** The uncaught errors, console errors, misuses of a native API and collapsed views of every process. */
  readonly failures: string[] = [];
  timeZone: string;
  appState: AppState = 'background';
  runtime: Runtime | null = null;

  constructor({ platform, now = '2027-01-07T14:32:00Z', timeZone = 'Europe/London', window }: SystemOptions) {
    this.platform = platform;
    this.isIos = platform === 'ios';
    this.eventLoop = new EventLoop(Date.parse(now));
    this.sandbox = new Sandbox(this.isIos);
    this.window = { width: 390, height: 844, scale: 3, fontScale: 1, ...window };
    this.timeZone = timeZone;
  }

  /** Emits an event of RCTDeviceEventEmitter, if the app is running. */
  emitEvent(name: string, payload?: unknown): void {
    const { runtime } = this;
    runtime?.scheduleTask(() => {
      const emitter = runtime.realm.__rctDeviceEventEmitter as
        { emit(name: string, payload: unknown): void } | undefined;
      emitter?.emit(name, convertValue(runtime, payload));
    });
  }

  /** Returns the core of a native event emitter that holds its events until JavaScript adds a listener. */
  createEventEmitter() {
    const pendingEvents: [name: string, payload: object][] = [];
    let observingRuntime: Runtime | null = null;
    this.terminationListeners.push(() => pendingEvents.splice(0));
    return {
      emitEvent: (name: string, payload: object): void => {
        if (this.runtime && this.runtime === observingRuntime) this.emitEvent(name, payload);
        else pendingEvents.push([name, payload]);
      },
      addListener: (): void => {
        observingRuntime = this.runtime;
        pendingEvents.splice(0).forEach(event => this.emitEvent(...event));
      },
    };
  }

  callAppRegistry(methodName: string, ...values: unknown[]): void {
    const { runtime } = this;
    runtime?.scheduleTask(() => {
      const appRegistry = runtime.realm.RN$AppRegistry as object;
      Reflect.apply(Reflect.get(appRegistry, methodName), appRegistry, convertValue(runtime, values) as unknown[]);
    });
  }

  terminateApp(): void {
    if (this.runtime) this.runtime.isTerminated = true;
    this.runtime = null;
    this.appState = 'background';
    this.terminationListeners.forEach(listener => listener());
  }

  setAppState(appState: AppState): void {
    this.appState = appState;
    this.emitEvent('appStateDidChange', { app_state: appState });
  }

  /**
   * Shows system UI, and returns the user's response. On Android another activity or a permission prompt pauses the
   * app, which then gets the result before it resumes. On iOS only a prompt changes the app's state.
   */
  async presentDialog<Result>(kind: 'prompt' | 'sheet', getResponse: () => Result): Promise<Awaited<Result>> {
    const isStateChanged = !this.isIos || kind === 'prompt';
    if (isStateChanged) this.setAppState(this.isIos ? 'inactive' : 'background');
    await this.eventLoop.waitForTimeout(DIALOG_DURATION_MS);
    try {
      return await getResponse();
    } finally {
      if (isStateChanged) this.eventLoop.scheduleTask(() => this.setAppState('active'), 1);
    }
  }
}
