import {ConnectionError} from 'network/errors';

/** Aborts `operation` after `timeoutMs`, and rejects even when it ignores the signal. */
export function runWithTimeout<Result>(
  timeoutMs: number,
  operation: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => {
      reject(new ConnectionError(`the operation exceeded its timeout of ${timeoutMs} ms`));
      controller.abort();
    }, timeoutMs);
    operation(controller.signal)
      .finally(() => clearTimeout(timeoutId))
      .then(resolve, reject);
  });
}
