import type { Schemas } from '@/api/client';
import { AppError, hasErrorCode } from '@/api/errors';
import { listSharedRegions } from '@/domain/community/members';
import { profileKind } from '@/domain/profiles';
import { findRecordsById } from '@/storage/recordRows';
import { readSetting, writeSetting, type Setting } from '@/storage/settings';
import { calculateBackoffMs, coalesceRuns } from '@/utils/async';
import {
  createEmitter,
  createObservable,
  type Observable,
  type Unsubscribe,
} from '@/utils/observable';

import type { AccountCore } from '../session/accountCore';

export type Member = Schemas['MemberSummary'];
type Membership = Schemas['Membership'];

export interface MembershipState {
  /** By profile id, for the profiles that have joined. */
  memberIds: Partial<Record<string, string>>;
  isSuspended: boolean;
}

export const MEMBERSHIP_STATE: Setting<MembershipState | null> = {
  name: 'membershipState',
  defaultValue: null,
};

export interface MembershipService {
  /** The last state that the server reported, kept across restarts. `null` before the first. */
  state: Observable<MembershipState | null>;
  /** Reloads `state`, and publishes the profile edits that the server has yet to receive. */
  refresh(): Promise<MembershipState>;
  /** Calls `listener` when the server's view of this account's members or blocks has changed. */
  subscribeToChanges(listener: () => void): Unsubscribe;
  /** Publishes the profile and returns its member id. */
  joinCommunity(profileId: string): Promise<string>;
  leaveCommunity(profileId: string): Promise<void>;
  blockMember(profileId: string, memberId: string): Promise<void>;
  unblockMember(profileId: string, memberId: string): Promise<void>;
  stop(): void;
}

async function readMemberDetails(
  { database, records }: AccountCore,
  profileId: string,
): Promise<Schemas['MemberDetails'] | null> {
  // The time is read first. If an edit falls between the reads, the next run corrects it.
  const row = (await findRecordsById(database, [profileId])).get(profileId);
  const profile = await records.findRecord(profileKind, profileId);
  if (!row || !profile) return null;
  const { displayName, role, avatarColor, publicKey } = profile;
  const regions = listSharedRegions(profile);
  return { displayName, role, avatarColor, publicKey, regions, profileUpdatedAt: row.updatedAt };
}

function isOutdated(membership: Membership, details: Schemas['MemberDetails']): boolean {
  if (details.profileUpdatedAt < membership.profileUpdatedAt) return false;
  return Object.entries(details).some(
    ([name, value]) => String(value) !== String(membership[name as keyof typeof details]),
  );
}

export async function startMembershipService(core: AccountCore): Promise<MembershipService> {
  const { api, connection, database, records } = core;
  const state = createObservable(await readSetting(database, MEMBERSHIP_STATE));
  const changes = createEmitter();
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function saveState(next: MembershipState): Promise<void> {
    if (JSON.stringify(next) === JSON.stringify(state.getValue())) return;
    await writeSetting(database, MEMBERSHIP_STATE, next);
    state.setValue(next);
    changes.emit();
  }

  async function deleteMembership(profileId: string): Promise<void> {
    await api.sendRequest((client) =>
      client.DELETE('/memberships/{profileId}', { params: { path: { profileId } } }),
    );
  }

  async function publishEdits(membership: Membership): Promise<void> {
    const { profileId } = membership;
    // The tombstone's upload removes the member too, but raises no `community:changed`.
    if ((await findRecordsById(database, [profileId])).get(profileId)?.isDeleted) {
      return deleteMembership(profileId);
    }
    const body = await readMemberDetails(core, profileId);
    if (!body || !isOutdated(membership, body)) return;
    const published = await api.sendRequest((client) =>
      client.PUT('/memberships/{profileId}', { params: { path: { profileId } }, body }),
    );
    if (published.profileUpdatedAt !== membership.profileUpdatedAt) changes.emit();
  }

  const refresh = coalesceRuns(async () => {
    const { memberships, isSuspended } = await api.sendRequest((client) =>
      client.GET('/memberships'),
    );
    const memberIds = Object.fromEntries(memberships.map(({ profileId, id }) => [profileId, id]));
    await saveState({ memberIds, isSuspended });
    await Promise.all(memberships.map(publishEdits));
    return { memberIds, isSuspended };
  });

  /** Repeats until it succeeds, because an opt-out must reach the server. */
  async function refreshInBackground(): Promise<void> {
    clearTimeout(retryTimer);
    try {
      await refresh();
      failureCount = 0;
    } catch (error) {
      clearTimeout(retryTimer);
      if (isStopped || hasErrorCode(error, 'session_expired', 'session_revoked')) return;
      retryTimer = setTimeout(refreshInBackground, calculateBackoffMs(failureCount++));
    }
  }

  connection.socket.on('connect', refreshInBackground).on('community:changed', () => {
    changes.emit();
    void refreshInBackground();
  });
  const unsubscribe = records.subscribe(({ kindNames }) => {
    const hasMembers = Object.keys(state.getValue()?.memberIds ?? {}).length > 0;
    if (hasMembers && kindNames.has(profileKind.name)) void refreshInBackground();
  });

  return {
    state,
    refresh,
    subscribeToChanges: changes.subscribe,
    async joinCommunity(profileId) {
      const details = await readMemberDetails(core, profileId);
      if (!details) throw new AppError('profile_deleted');
      const { id } = await api.sendRequest((client) =>
        client.POST('/memberships', { body: { ...details, profileId, hasAcceptedRules: true } }),
      );
      await refresh();
      return id;
    },
    async leaveCommunity(profileId) {
      await deleteMembership(profileId);
      await refresh();
    },
    async blockMember(profileId, memberId) {
      const params = { path: { memberId }, query: { profileId } };
      await api.sendRequest((client) => client.PUT('/blocks/{memberId}', { params }));
    },
    async unblockMember(profileId, memberId) {
      const params = { path: { memberId }, query: { profileId } };
      await api.sendRequest((client) => client.DELETE('/blocks/{memberId}', { params }));
    },
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
      unsubscribe();
    },
  };
}
