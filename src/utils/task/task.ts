/** Progress reporting and cancellation for a long-running operation. */
export interface TaskOptions {
  signal?: AbortSignal;
  /** Receives the completed fraction, in [0, 1]. */
  onProgress?: (fraction: number) => void;
}

export class AbortError extends Error {
  override name = 'AbortError';
}

/** Accepts an Error, or the plain object that Redux Toolkit serializes it to. */
export function isAbortError(error: unknown): boolean {
  return typeof error === 'object' && error !== null && 'name' in error && error.name === 'AbortError';
}

export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new AbortError('The task was aborted through its signal');
}

/**
 * Reports `fraction`, lets the UI render and handle input, then throws AbortError if the task was cancelled.
 * It yields with setTimeout, because React Native's setImmediate is a microtask.
 */
export async function reportProgress({ signal, onProgress }: TaskOptions, fraction: number): Promise<void> {
  onProgress?.(fraction);
  await new Promise<void>(resolve => setTimeout(resolve, 0));
  throwIfAborted(signal);
}

/** Returns the options for one phase of `task`, whose progress maps to [startFraction, endFraction]. */
export function createSubtask(task: TaskOptions, startFraction: number, endFraction: number): TaskOptions {
  return {
    signal: task.signal,
    onProgress: fraction => task.onProgress?.(startFraction + fraction * (endFraction - startFraction)),
  };
}
