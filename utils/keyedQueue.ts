type RunInOrder = <Result>(key: string, operation: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs the operations that share a key one after another. */
export function createKeyedQueue(): RunInOrder {
  const lastOperationByKey = new Map<string, Promise<unknown>>();
  return (key, operation) => {
    const previousOperation = lastOperationByKey.get(key) ?? Promise.resolve();
    const result = previousOperation.then(operation, operation);
    lastOperationByKey.set(key, result);
    return result;
  };
}
