import type { Unsubscribe } from '@/utils/observable';

import { startReminderService, type ReminderService } from '../reminders/reminderService';
import { startChatService, type ChatService } from '../chat/chatService';
import { startMembershipService, type MembershipService } from '../community/membership';
import { startPostQueue, type PostQueue } from '../community/postQueue';
import { createNewsService, type NewsService } from '../news';
import { startPushAlerts, type PushAlerts } from '../pushAlerts';
import { createAccountCore, type AccountCore, type AccountOptions } from './accountCore';

/** A signed-in account whose key is on this phone, with its running services. */
export interface Account extends AccountCore {
  reminders: ReminderService;
  chat: ChatService;
  membership: MembershipService;
  news: NewsService;
  postQueue: PostQueue;
  pushAlerts: PushAlerts;
  /** Reconnects and synchronizes, as after a new sign-in. */
  resume(): void;
  /** Removes what the account keeps outside its database and the secure store. It follows close. */
  eraseDeviceData(): Promise<void>;
  close(): Promise<void>;
}

/** A feature's service, which runs while the account is open. */
export interface AccountService {
  stop(): Promise<void> | void;
  /** Runs after `stop`, when the account leaves this phone. The database is closed by then. */
  eraseDeviceData?(): Promise<void>;
}

function startSyncTriggers(core: AccountCore, resume: () => void): Unsubscribe[] {
  const { adapters, connection, records, sync } = core;
  connection.socket.on('connect', sync.synchronize).on('sync:changed', sync.handleRemoteChange);
  return [
    records.subscribe(({ origin }) => {
      if (origin === 'local') sync.handleLocalWrite();
    }),
    adapters.lifecycle.subscribeToForeground(resume),
    adapters.network.subscribe((isConnected) => {
      // A socket or a handshake from before an outage is dead, and would block until its timeout.
      if (isConnected && !core.isOnline.getValue()) connection.socket.disconnect();
      core.isOnline.setValue(isConnected);
      if (isConnected) resume();
    }),
  ];
}

export async function openAccount(options: AccountOptions): Promise<Account> {
  const core = await createAccountCore(options);

  function resume(): void {
    core.connection.connect();
    void core.sync.synchronize();
  }

  const reminders = await startReminderService(core);
  const chat = startChatService(core);
  const pushAlerts = startPushAlerts(core);
  const membership = await startMembershipService(core);
  const postQueue = await startPostQueue(core, membership);
  const news = createNewsService(core);
  const services: AccountService[] = [core.sync, news, reminders, chat, membership, postQueue];
  const subscriptions = startSyncTriggers(core, resume);
  resume();

  return {
    ...core,
    reminders,
    chat,
    membership,
    postQueue,
    news,
    pushAlerts,
    resume,
    async eraseDeviceData() {
      for (const service of services) await service.eraseDeviceData?.();
    },
    async close() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      core.connection.close();
      for (const service of services) await service.stop();
      await core.database.close();
    },
  };
}
