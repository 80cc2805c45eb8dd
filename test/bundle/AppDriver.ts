import fs from 'node:fs';

import { name as appName } from '../../app.json';
import { getBundlePath } from '../../scripts/check-native/bundleFiles';
import { ERROR_LOG_FILE_NAME } from '../../src/api/settings/diagnostics/createErrorReporter';
import { activateControl, type NavigationStep } from '../navigationPaths/steps';
import type { Phone } from './createPhone';
import { type AppProcess, startProcess } from './startProcess';
import { getText, isText, type ViewNode } from './views/viewNode';
import { getAccessibleName, getRole, listCollapsedViews, listExposedNodes } from './views/viewQueries';
import { ROOT_TAG } from './views/ViewTree';

const TOUCH_DURATION_MS = 60;

type Role = NavigationStep['role'];

/** Totals since the process started. */
export interface Metrics {
  /** Real time in the bundle's code, without that of SQL, files, layout and the other fakes. */
  javaScriptMs: number;
  createdViewCount: number;
  commitCount: number;
}

/** Operates a running app as a user does. Each action resolves once the app is idle. */
export class AppDriver {
  private textChangeCount = 0;

  constructor(
    readonly phone: Phone,
    readonly process: AppProcess,
  ) {}

  /** Mounts the app in the foreground. Android does so again in the same process when it recreates the activity. */
  async mountApp(): Promise<void> {
    this.phone.system.setAppState('active');
    this.phone.system.callAppRegistry('runApplication', appName, { rootTag: ROOT_TAG, initialProps: {}, fabric: true });
    await this.waitUntilIdle();
  }

  /** It also records each collapsed view as a failure. */
  async waitUntilIdle(): Promise<void> {
    do await this.phone.system.eventLoop.runUntilIdle();
    while (this.process.keyboard.releaseUnmountedField());
    this.phone.system.failures.push(...listCollapsedViews(this.process.tree));
  }

  async advanceTime(durationMs: number): Promise<void> {
    await this.phone.system.eventLoop.advanceTime(durationMs);
    await this.waitUntilIdle();
  }

  getMetrics(): Metrics {
    const { runtime, tree } = this.process;
    return {
      javaScriptMs: runtime.javaScriptMs,
      createdViewCount: tree.createdViewCount,
      commitCount: tree.commitCount,
    };
  }

  listViews(): ViewNode[] {
    return listExposedNodes(this.process.tree.root);
  }

  /** Returns the text of the topmost dialog or screen, one line per text view. */
  getScreenText(): string {
    return this.listViews().filter(isText).map(getText).join('\n');
  }

  /** A string `name` matches a whole accessible name, or its part before a comma. */
  getControl(role: Role, name: string | RegExp): ViewNode {
    const pattern = activateControl(role, name).name;
    const controls = this.listViews().filter(node => getRole(node) === role);
    const control = controls.find(node => pattern.test(getAccessibleName(node)));
    if (control) return control;
    const names = controls.map(getAccessibleName).join(' | ');
    throw new Error([`No ${role} matches ${pattern}. Found: ${names}`, ...takeFailures(this.phone)].join('\n'));
  }

  /** Returns the first view of the native component `name`. */
  getView(name: string): ViewNode {
    const view = this.listViews().find(node => node.name === name);
    if (!view) throw new Error(`No view has the component name ${name}`);
    return view;
  }

  pressButton(name: string | RegExp): Promise<void> {
    return this.pressControl('button', name);
  }

  async pressControl(role: Role, name: string | RegExp): Promise<void> {
    const { tree } = this.process;
    const { eventLoop } = this.phone.system;
    const { tag } = this.getControl(role, name);
    const { x, y, width, height } = tree.getWindowFrame(tag);
    const [locationX, locationY] = [width / 2, height / 2];
    const touch = {
      identifier: 0,
      target: tag,
      locationX,
      locationY,
      pageX: x + locationX,
      pageY: y + locationY,
      timestamp: eventLoop.now,
    };
    tree.dispatchEvent(tag, 'topTouchStart', { ...touch, touches: [touch], changedTouches: [touch] });
    await eventLoop.advanceTime(TOUCH_DURATION_MS);
    await this.dispatchEvent(tag, 'topTouchEnd', { ...touch, touches: [], changedTouches: [touch] });
  }

  /** Focuses a field and replaces its text. The keyboard stays open. */
  async enterText(name: string | RegExp, text: string): Promise<void> {
    const { tag } = this.getControl('textbox', name);
    this.process.keyboard.setFocus(tag);
    await this.waitUntilIdle();
    await this.dispatchEvent(tag, 'topChange', { text, eventCount: ++this.textChangeCount });
  }

  async dispatchEvent(tag: number, type: string, payload?: object): Promise<void> {
    this.process.tree.dispatchEvent(tag, type, payload);
    await this.waitUntilIdle();
  }

  performStep({ role, name, text, file }: NavigationStep): Promise<void> {
    if (file) this.phone.documents.selection = file;
    return text ? this.enterText(name, text) : this.pressControl(role, name);
  }
}

/** Returns and clears the failures since the last call, and the app's own error log. */
export function takeFailures({ system, journalDirectory }: Phone): string[] {
  const errorLogPath = `${journalDirectory}/${ERROR_LOG_FILE_NAME}`;
  const loggedErrors = fs.existsSync(errorLogPath) ? [`Error log: ${fs.readFileSync(errorLogPath, 'utf8')}`] : [];
  fs.rmSync(errorLogPath, { force: true });
  return [...new Set(system.failures.splice(0)), ...loggedErrors];
}

export function assertNoFailures(phone: Phone, context: string): void {
  const failures = takeFailures(phone);
  if (failures.length > 0) throw new Error([`${context}:`, ...failures].join('\n'));
}

/** Starts the app from cold. `bundlePath` is any release bundle that registers the app's name. */
export async function launchApp(phone: Phone, bundlePath = getBundlePath(phone.system.platform)): Promise<AppDriver> {
  const app = new AppDriver(phone, await startProcess(phone, bundlePath));
  await app.mountApp();
  return app;
}
