/** Resolves once this page or worker holds the Web Lock `name`, which it keeps until it terminates. */
export function acquireLock(name: string): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks.request(name, () => new Promise<never>(() => resolve())).catch(reject);
  });
}
