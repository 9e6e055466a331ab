import { useTranslation } from 'react-i18next';

import { useAccount } from '@/context/SessionContext';
import type { RecordKind, Stored } from '@/domain/records';
import { buildDeletion, buildSave } from '@/storage/recordStore';

import { useAction, useSaveFeedback, type Action } from './useAction';

/** Deletes a record, and shows `message` in a toast whose Undo restores it. */
export function useUndoableDeletion<Data extends object>(
  kind: RecordKind<Data>,
  message: string,
  onDeleted: () => void,
): Action<[Stored<Data>]> {
  const { t } = useTranslation();
  const { records } = useAccount();
  const confirmSave = useSaveFeedback();
  const restoration = useAction(
    (record: Stored<Data>) => records.commitWrites([buildSave(kind, record)]),
    { showsErrorToast: true },
  );
  return useAction(async (record: Stored<Data>) => {
    await records.commitWrites([buildDeletion(kind, record)]);
    confirmSave(message, { label: t('common.undo'), onPress: () => restoration.run(record) });
    onDeleted();
  });
}
