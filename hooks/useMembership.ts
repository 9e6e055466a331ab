import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Schemas } from '@/api/client';
import { useActiveProfile } from '@/context/ProfilesContext';
import { useAccount } from '@/context/SessionContext';

import { useObservable } from './useObservable';

export type Membership =
  | { status: 'unknown' | 'notJoined'; memberId?: undefined }
  | { status: 'suspended'; memberId?: string }
  | { status: 'joined'; memberId: string };

/** Whether a profile has joined the community. It works offline once the server has answered. */
export function useProfileMembership(profileId: string): Membership {
  const state = useObservable(useAccount().membership.state);
  if (!state) return { status: 'unknown' };
  const memberId = state.memberIds[profileId];
  if (state.isSuspended) return { status: 'suspended', memberId };
  return memberId ? { status: 'joined', memberId } : { status: 'notJoined' };
}

export function useMembership(): Membership {
  return useProfileMembership(useActiveProfile().activeProfile.id);
}

export const COMMUNITY_KEY = ['community'] as const;

/** Reloads community data when one of the account's profiles is renamed, leaves or blocks. */
export function useCommunityReload(): void {
  const { membership } = useAccount();
  const queryClient = useQueryClient();
  useEffect(
    () =>
      membership.subscribeToChanges(
        () => void queryClient.invalidateQueries({ queryKey: COMMUNITY_KEY }),
      ),
    [membership, queryClient],
  );
}

interface CommunityScope {
  /** The acting profile, which every community request names. */
  profileId: string;
  /** The start of each of the member's query keys. Rejoining starts an empty cache. */
  rootKey: readonly unknown[];
}

export function useCommunityScope(): CommunityScope {
  const profileId = useActiveProfile().activeProfile.id;
  return { profileId, rootKey: [...COMMUNITY_KEY, useMembership().memberId] };
}

interface BlockActions {
  blockMember(memberId: string): Promise<void>;
  unblockMember(memberId: string): Promise<void>;
}

/** Each action reloads the active profile's community data, in which a block hides members. */
export function useBlockActions(): BlockActions {
  const { membership } = useAccount();
  const { profileId, rootKey } = useCommunityScope();
  const queryClient = useQueryClient();
  const reloadCommunity = (): void => void queryClient.invalidateQueries({ queryKey: rootKey });
  return {
    blockMember: (memberId) => membership.blockMember(profileId, memberId).then(reloadCommunity),
    unblockMember: (memberId) =>
      membership.unblockMember(profileId, memberId).then(reloadCommunity),
  };
}

export function useBlockedMembers(): UseQueryResult<Schemas['BlockedMember'][]> {
  const { api } = useAccount();
  const { profileId, rootKey } = useCommunityScope();
  return useQuery({
    queryKey: [...rootKey, 'blocks'],
    queryFn: () =>
      api.sendRequest((client) => client.GET('/blocks', { params: { query: { profileId } } })),
  });
}

/** Publishes waiting profile edits first: the server answers only for the regions that it holds. */
export function useNearbyMembers(regions: string[]): UseQueryResult<Schemas['MemberSummary'][]> {
  const { api, membership } = useAccount();
  const { profileId, rootKey } = useCommunityScope();
  return useQuery({
    queryKey: [...rootKey, 'nearby', regions],
    async queryFn() {
      await membership.refresh();
      const query = { profileId, region: regions };
      return api.sendRequest((client) => client.GET('/nearby', { params: { query } }));
    },
  });
}
