import { generateId } from '@/crypto/random';
import { readSetting, writeSetting, type Setting } from '@/storage/settings';
import { createEmitter, type Unsubscribe } from '@/utils/observable';

import type { AccountCore } from './session/accountCore';

const INSTALLATION_TOKEN: Setting<string | null> = {
  name: 'installationToken',
  defaultValue: null,
};

export interface PushPayload {
  type: 'chat_message';
  conversationId: string;
}

export interface PushAlerts {
  /** Calls `listener` once the change that an alert names has been downloaded. */
  subscribe(listener: (payload: PushPayload) => void): Unsubscribe;
}

/** Registers this installation with the server's push gateway, and acknowledges its alerts. */
export function startPushAlerts({ api, connection, database, sync }: AccountCore): PushAlerts {
  const alerts = createEmitter<PushPayload>();

  async function registerInstallation(): Promise<void> {
    const storedToken = await readSetting(database, INSTALLATION_TOKEN);
    const body = { token: storedToken ?? generateId() };
    if (!storedToken) await writeSetting(database, INSTALLATION_TOKEN, body.token);
    await api.sendRequest((client) => client.PUT('/push/token', { body }));
  }

  async function handleAlert(id: string, payload: PushPayload): Promise<void> {
    await sync.synchronize();
    alerts.emit(payload);
    await api.sendRequest((client) =>
      client.DELETE('/push/alerts/{id}', { params: { path: { id } } }),
    );
  }

  // Failures need no handling: each connection registers again, and the server repeats alerts.
  connection.socket
    .on('connect', () => registerInstallation().catch(() => undefined))
    .on('push:alert', ({ id, payload }) => handleAlert(id, payload).catch(() => undefined));

  return { subscribe: alerts.subscribe };
}
