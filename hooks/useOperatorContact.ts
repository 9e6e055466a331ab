import { useQuery } from '@tanstack/react-query';

import type { Schemas } from '@/api/client';
import { useAccount } from '@/context/SessionContext';
import { readSetting, writeSetting, type Setting } from '@/storage/settings';

type OperatorContact = Schemas['OperatorContact'];

const OPERATOR_CONTACT: Setting<OperatorContact | null> = {
  name: 'operatorContact',
  defaultValue: null,
};

/** The server's answer, or the last one while the server has not answered. */
export function useOperatorContact(): OperatorContact | null {
  const { api, database } = useAccount();
  const stored = useQuery({
    queryKey: ['operatorContact', 'stored'],
    queryFn: () => readSetting(database, OPERATOR_CONTACT),
  });
  const fetched = useQuery({
    queryKey: ['operatorContact', 'fetched'],
    async queryFn() {
      const contact = await api.sendRequest((client) => client.GET('/operator'));
      await writeSetting(database, OPERATOR_CONTACT, contact);
      return contact;
    },
  });
  return fetched.data ?? stored.data ?? null;
}
