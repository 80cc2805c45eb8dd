export type SerialQueue = <Result>(operation: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs operations one at a time in call order. A rejection does not block later ones. */
export function createSerialQueue(): SerialQueue {
  let tail: Promise<unknown> = Promise.resolve();
  return operation => {
    const result = tail.then(operation);
    tail = result.catch(() => undefined);
    return result;
  };
}
