import type { Socket } from 'socket.io-client';

import type { Schemas } from '@/api/client';
import { AppError } from '@/api/errors';
import {
  findNextQueuedMessage,
  recordFailedAttempt,
  storeSentMessages,
  type MessageRow,
} from '@/storage/chat/messageTable';
import { calculateBackoffMs } from '@/utils/async';

import { MAX_SEND_ATTEMPT_COUNT, startQueueRunner, type QueueRunner } from '../queueRunner';
import type { AccountCore } from '../session/accountCore';

export const CONNECT_TIMEOUT_MS = 5000;
const ACK_TIMEOUT_MS = 10_000;
const MAX_RETRY_AFTER_MS = 60_000;
/** Any other code is a refusal that a repeat would meet again. */
const TRANSIENT_ERROR_CODES = ['unreachable', 'database_unavailable', 'rate_limited'];

type SendAck = { message: Schemas['ChatMessage'] } | { error: Schemas['ErrorResponse'] };

/** Resolves when `socket` connects, or after CONNECT_TIMEOUT_MS. */
function waitForConnection(socket: Socket): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(finishWaiting, CONNECT_TIMEOUT_MS);
    function finishWaiting(): void {
      clearTimeout(timer);
      socket.off('connect', finishWaiting);
      resolve();
    }
    socket.on('connect', finishWaiting);
  });
}

/** Sends the queued messages, oldest first, and calls `onChange` after each attempt. */
export function startSendQueue(core: AccountCore, onChange: () => void): QueueRunner {
  const { connection, database, sync } = core;
  const { socket } = connection;
  const runner = startQueueRunner(core, sendNextMessage);

  async function emitMessage(row: MessageRow): Promise<Schemas['ChatMessage']> {
    if (!socket.connected) {
      connection.connect();
      await waitForConnection(socket);
    }
    if (!socket.connected) throw new AppError('unreachable');
    const { conversationId, ciphertext, nonce, clientId } = row;
    const ack: SendAck = await socket
      .timeout(ACK_TIMEOUT_MS)
      .emitWithAck('message:send', { conversationId, ciphertext, nonce, clientId })
      .catch(() => {
        // A stalled socket counts as connected until its heartbeat times out, after the last attempt.
        if (socket.connected) socket.disconnect();
        throw new AppError('unreachable');
      });
    if ('message' in ack) return ack.message;
    throw new AppError(ack.error.code, { retryAfterSeconds: ack.error.retryAfterSeconds ?? 0 });
  }

  async function handleFailure(row: MessageRow, { code, details }: AppError): Promise<void> {
    const attemptCount = row.attemptCount + 1;
    const isTransient = TRANSIENT_ERROR_CODES.includes(code);
    if (isTransient && attemptCount < MAX_SEND_ATTEMPT_COUNT) {
      await recordFailedAttempt(database, row, null);
      const retryAfterMs = Math.min((details.retryAfterSeconds ?? 0) * 1000, MAX_RETRY_AFTER_MS);
      runner.scheduleRetry(Math.max(calculateBackoffMs(attemptCount), retryAfterMs));
      return;
    }
    await recordFailedAttempt(database, row, code);
    // A refusal means that the conversation was blocked or has ended, which a sync shows.
    if (!isTransient) void sync.synchronize();
  }

  async function sendNextMessage(): Promise<boolean> {
    const row = await findNextQueuedMessage(database);
    if (!row) return false;
    try {
      await storeSentMessages(database, [await emitMessage(row)]);
    } catch (error) {
      if (!(error instanceof AppError) || !runner.canSend()) throw error;
      await handleFailure(row, error);
    }
    onChange();
    return true;
  }

  return runner;
}
