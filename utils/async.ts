const MAX_BLOCKING_MS = 30;
const MAX_BACKOFF_MS = 5 * 60_000;

export function sleepMs(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Maps `items`, yielding to the event loop between time slices so that the UI stays responsive. */
export async function mapInTimeSlices<Item, Result>(
  items: readonly Item[],
  transform: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceStart = performance.now();
  for (const item of items) {
    results.push(transform(item));
    if (performance.now() - sliceStart > MAX_BLOCKING_MS) {
      await sleepMs(0);
      sliceStart = performance.now();
    }
  }
  return results;
}

/** Returns an exponential delay with jitter: up to 2 s after one failure, up to 5 minutes later. */
export function calculateBackoffMs(failureCount: number): number {
  return Math.min(1000 * 2 ** failureCount, MAX_BACKOFF_MS) * (0.5 + Math.random() / 2);
}

/**
 * Wraps `task` so that runs never overlap. Calls made during a run share one follow-up run, so
 * each caller awaits a run that started after its call.
 */
export function coalesceRuns<Result>(task: () => Promise<Result>): () => Promise<Result> {
  let latestRun: Promise<unknown> = Promise.resolve();
  let queuedRun: Promise<Result> | null = null;
  const startRun = (): Promise<Result> => {
    queuedRun = null;
    return task();
  };
  return () => {
    queuedRun ??= latestRun.then(startRun, startRun);
    latestRun = queuedRun;
    return queuedRun;
  };
}
