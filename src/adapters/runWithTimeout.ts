/**
 * Aborts `request` and rejects with `timeoutError` after `timeoutMs`. The timer itself rejects,
 * because on Android Expo's response body never settles after an abort or a dropped connection.
 */
export function runWithTimeout<Result>(
  request: (controller: AbortController) => Promise<Result>,
  timeoutMs: number,
  timeoutError: Error,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const timer = setTimeout(() => {
      reject(timeoutError);
      controller.abort();
    }, timeoutMs);
    request(controller)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
