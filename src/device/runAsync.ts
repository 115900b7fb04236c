/** Runs a synchronous `operation` in a promise, so that an exception becomes a rejection. */
export function runAsync<Result>(operation: () => Result): Promise<Result> {
  return Promise.resolve().then(operation);
}
