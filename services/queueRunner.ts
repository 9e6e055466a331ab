import { coalesceRuns } from '@/utils/async';

import type { AccountCore } from './session/accountCore';

/** A post or message fails after this many attempts that got no answer. */
export const MAX_SEND_ATTEMPT_COUNT = 3;

export interface QueueRunner {
  /** While this is false, an item waits without using up an attempt. */
  canSend(): boolean;
  /** Sends items until the queue is empty or must wait. It never rejects. */
  flush(): Promise<void>;
  /** Ends the pause of `scheduleRetry`, and flushes. */
  flushNow(): void;
  /** Pauses the queue for `delayMs`, or until the connection changes. */
  scheduleRetry(delayMs: number): void;
  stop(): void;
}

/** Drives a queue one item at a time. `sendNext` resolves with false if the queue is empty. */
export function startQueueRunner(
  { api, connection, isOnline }: AccountCore,
  sendNext: () => Promise<boolean>,
): QueueRunner {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function canSend(): boolean {
    return !isStopped && isOnline.getValue() && api.getAccessToken() !== null;
  }

  async function sendItems(): Promise<void> {
    while (canSend() && retryTimer === undefined) {
      if (!(await sendNext())) return;
    }
  }

  // After an error the item is still queued, and the next connection sends it.
  const flush = coalesceRuns(() => sendItems().catch(() => undefined));

  function flushNow(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    void flush();
  }

  connection.socket.on('connect', flushNow);
  const unsubscribe = isOnline.subscribe(flushNow);

  return {
    canSend,
    flush,
    flushNow,
    scheduleRetry(delayMs) {
      if (!isStopped) retryTimer = setTimeout(flushNow, delayMs);
    },
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
      unsubscribe();
    },
  };
}
