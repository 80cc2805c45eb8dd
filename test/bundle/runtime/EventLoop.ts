import { setImmediate as flushHostMicrotasks } from 'node:timers/promises';

export interface Task {
  dueAt: number;
  run(): void;
}

/** Longer than any animation, debounce or double-tap guard, and shorter than a toast. */
const IDLE_WINDOW_MS = 700;
const SETTLE_TIMEOUT_MS = 120_000;

/** Runs tasks in virtual time, so that a result never depends on the speed of the machine. */
export class EventLoop {
  private tasks: Task[] = [];
  private readonly pendingOperations = new Set<Promise<unknown>>();

  constructor(public now: number) {}

  scheduleTask(run: () => void, delayMs = 0): Task {
    const task = { dueAt: this.now + delayMs, run };
    this.tasks.splice(this.tasks.findLastIndex(({ dueAt }) => dueAt <= task.dueAt) + 1, 0, task);
    return task;
  }

  cancelTask(task: Task | undefined): void {
    this.tasks = this.tasks.filter(otherTask => otherTask !== task);
  }

  waitForTimeout(delayMs: number): Promise<void> {
    return new Promise(resolve => this.scheduleTask(resolve, delayMs));
  }

  /** Stops virtual time until `operation`, which does real I/O, has settled. */
  trackOperation<Result>(operation: Promise<Result>): Promise<Result> {
    this.pendingOperations.add(operation);
    return operation.finally(() => this.pendingOperations.delete(operation));
  }

  async advanceTime(durationMs: number): Promise<void> {
    const endTime = this.now + durationMs;
    while (await this.runNextTask(endTime));
    this.now = endTime;
  }

  /** Runs tasks until none is due within `IDLE_WINDOW_MS`. */
  async runUntilIdle(): Promise<void> {
    const deadline = this.now + SETTLE_TIMEOUT_MS;
    while (await this.runNextTask(this.now + IDLE_WINDOW_MS)) {
      if (this.now > deadline) throw new Error(`The event loop is still busy after ${SETTLE_TIMEOUT_MS} virtual ms`);
    }
  }

  private async runNextTask(maxDueAt: number): Promise<boolean> {
    do {
      await Promise.allSettled(this.pendingOperations);
      await flushHostMicrotasks();
    } while (this.pendingOperations.size > 0);
    const [task] = this.tasks;
    if (!task || task.dueAt > maxDueAt) return false;
    this.tasks.shift();
    this.now = Math.max(this.now, task.dueAt);
    task.run();
    return true;
  }
}
