/**
 * Removes the message, which names values, from `error` and its stack. Call it before React Native receives the error,
 * because it copies both to the system log and to the crash report that the store collects.
 */
export function redactError(error: unknown): void {
  if (!(error instanceof Error)) return;
  const { message, stack } = error;
  // Reflect does not throw for a frozen error.
  Reflect.defineProperty(error, 'stack', { value: stack?.replace(message, ''), configurable: true, writable: true });
  Reflect.defineProperty(error, 'message', { value: '', configurable: true, writable: true });
}
