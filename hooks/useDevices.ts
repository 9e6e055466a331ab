import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { Schemas } from '@/api/client';
import { hasErrorCode } from '@/api/errors';
import { useAccount } from '@/context/SessionContext';

export type SignedInDevice = Schemas['Device'];

const QUERY_KEY = ['devices'];

export function useDevices(): {
  query: UseQueryResult<SignedInDevice[]>;
  revokeDevice(id: string): Promise<void>;
} {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => (await api.sendRequest((client) => client.GET('/auth/devices'))).devices,
    staleTime: 0,
  });

  async function revokeDevice(id: string): Promise<void> {
    const params = { path: { id } };
    try {
      await api.sendRequest((client) => client.DELETE('/auth/devices/{id}', { params }));
    } catch (error) {
      // It has been signed out already, perhaps by an attempt whose response was lost.
      if (!hasErrorCode(error, 'not_found')) throw error;
    }
    queryClient.setQueryData<SignedInDevice[]>(QUERY_KEY, (devices) =>
      devices?.filter((device) => device.id !== id),
    );
  }

  return { query, revokeDevice };
}
