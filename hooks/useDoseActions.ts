import { useTranslation } from 'react-i18next';

import { useActiveProfile } from '@/context/ProfilesContext';
import { useAccount } from '@/context/SessionContext';
import type { DoseEvent } from '@/domain/medications/records';
import type { Profile } from '@/domain/profiles';
import {
  deleteMark,
  markDoses,
  restoreMark,
  type MarkContext,
  type MarkSubject,
} from '@/services/doseMarks';

import { useAction, useSaveFeedback } from './useAction';

interface DoseActions {
  markAs(status: DoseEvent['status'], subjects: readonly MarkSubject[]): Promise<void>;
  undoMark(mark: DoseEvent): Promise<void>;
}

export function useMarkContext(profile: Profile): MarkContext {
  return { profile, markedBy: useActiveProfile().activeProfile.displayName };
}

/** The one-tap actions on `profile`'s doses. A failure shows a toast. */
export function useDoseActions(profile: Profile): DoseActions {
  const { t } = useTranslation();
  const account = useAccount();
  const context = useMarkContext(profile);
  const confirmSave = useSaveFeedback();
  const options = { showsErrorToast: true };

  const marking = useAction(
    async (status: DoseEvent['status'], subjects: readonly MarkSubject[]) => {
      await markDoses(account, context, subjects, status);
      confirmSave(t(subjects[0]?.time ? `doses.saved.${status}` : 'doses.logged'));
    },
    options,
  );

  const restoring = useAction((mark: DoseEvent) => restoreMark(account, mark), options);

  const undoing = useAction(async (mark: DoseEvent) => {
    await deleteMark(account, mark);
    const restoreAction = { label: t('doses.restore'), onPress: () => restoring.run(mark) };
    // A plain mark is made again with one tap, so its toast need not stay to be dismissed.
    const isPlain = mark.scheduledTime && !mark.note && !mark.givenBy && !mark.isVomited;
    confirmSave(t('doses.removed'), isPlain ? undefined : restoreAction);
  }, options);

  return { markAs: marking.run, undoMark: undoing.run };
}
