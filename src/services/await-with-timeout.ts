import type { Clock } from './clock';

/** Settles like `call`, or rejects after `timeoutMs`. The call itself is not cancelled. */
export function awaitWithTimeout<Result>(
  clock: Clock,
  timeoutMs: number,
  call: Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimeout = clock.setTimeout(() => {
      const error = new Error(`The call did not settle within ${timeoutMs} ms`);
      // The diagnostics log records an error's name, but never its message.
      error.name = 'TimeoutError';
      reject(error);
    }, timeoutMs);
    call.then(resolve, reject).finally(cancelTimeout);
  });
}
