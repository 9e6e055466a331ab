import { io, type Socket } from 'socket.io-client';

import type { AuthorizedClient } from '@/api/authorizedClient';
import { calculateBackoffMs } from '@/utils/async';

export interface LiveConnection {
  socket: Socket;
  /** Connects now unless connected or connecting, without waiting for the backoff. */
  connect(): void;
  close(): void;
}

/** Keeps one Socket.IO connection to the server, across outages and token expiry. */
export function createLiveConnection(api: AuthorizedClient): LiveConnection {
  let handshakeToken: string | null = null;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isConnecting = false;
  let isClosed = false;

  const socket = io(api.apiUrl, {
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    // The library retries neither a refused handshake nor a disconnect by the server.
    reconnection: false,
    auth(sendAuth) {
      handshakeToken = api.getAccessToken();
      sendAuth({ token: handshakeToken });
    },
  });

  function connect(): void {
    // The server refuses a second handshake on one connection, and that closes the first too.
    if (isConnecting && socket.active) return;
    clearTimeout(retryTimer);
    if (isClosed || socket.connected || !api.getAccessToken()) return;
    isConnecting = true;
    socket.connect();
  }

  function scheduleReconnect(): void {
    clearTimeout(retryTimer);
    if (!isClosed) retryTimer = setTimeout(connect, calculateBackoffMs(failureCount++));
  }

  for (const event of ['connect', 'connect_error', 'disconnect']) {
    socket.on(event, () => (isConnecting = false));
  }
  socket.on('connect', () => {
    failureCount = 0;
  });
  socket.on('disconnect', scheduleReconnect);
  socket.on('connect_error', async (error) => {
    if (error.message === 'invalid_token' && handshakeToken) {
      // A failed refresh is retried with the next handshake, or has ended the session.
      const freshToken = await api.refreshAccessToken(handshakeToken).catch(() => null);
      // The outage during which the token expired is over, so its backoff no longer applies.
      if (freshToken) failureCount = 0;
    }
    scheduleReconnect();
  });

  return {
    socket,
    connect,
    close() {
      isClosed = true;
      clearTimeout(retryTimer);
      socket.disconnect();
    },
  };
}
