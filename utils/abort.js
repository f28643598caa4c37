// React Native's AbortSignal is a polyfill, so only `aborted` and the abort event are used.

export class AbortError extends Error {
  constructor() {
    super('the operation was aborted');
    this.name = 'AbortError';
  }
}

export function throwIfAborted(signal) {
  if (signal?.aborted) throw new AbortError();
}

/** Resolves to the result of `task()`, or rejects with AbortError as soon as `signal` aborts. */
export async function runUntilAborted(task, signal) {
  throwIfAborted(signal);
  let handleAbort;
  const abortPromise = new Promise((resolve, reject) => {
    handleAbort = () => reject(new AbortError());
  });
  signal?.addEventListener('abort', handleAbort);
  try {
    return await Promise.race([task(), abortPromise]);
  } finally {
    signal?.removeEventListener('abort', handleAbort);
  }
}
