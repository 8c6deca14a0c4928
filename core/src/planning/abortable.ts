import type { RequestOptions } from '../api/requestOptions';

interface AbortOptions extends RequestOptions {
  timeoutMs?: number;
}

class AbortError extends Error {
  constructor() {
    super('The task was aborted by its signal or by timeoutMs');
    this.name = 'AbortError';
  }
}

/**
 * Runs `task` unless `signal` is already aborted, and rejects with an `AbortError` as soon as
 * `signal` aborts or `timeoutMs` passes. The task's own signal aborts whenever this call settles,
 * so none of its requests or timers outlives it.
 */
export async function runAbortable<Result>(
  task: (options: Required<RequestOptions>) => Promise<Result>,
  { signal, timeoutMs }: AbortOptions
): Promise<Result> {
  if (signal?.aborted) throw new AbortError();
  const controller = new AbortController();
  const abortTask = (): void => controller.abort();
  const timer = timeoutMs === undefined ? undefined : setTimeout(abortTask, timeoutMs);
  signal?.addEventListener('abort', abortTask);

  try {
    return await new Promise<Result>((resolve, reject) => {
      controller.signal.addEventListener('abort', () => reject(new AbortError()));
      task({ signal: controller.signal }).then(resolve, reject);
    });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortTask);
    abortTask();
  }
}
