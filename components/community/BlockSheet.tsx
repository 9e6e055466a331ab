import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveFeedback } from '@/hooks/useAction';
import { useBlockActions } from '@/hooks/useMembership';

import { ConfirmSheet } from '../ui/ConfirmSheet';

interface Props {
  member: { id: string; displayName: string };
  /** Runs after the server has stored the block, before `onClose`. */
  onBlocked?(): Promise<unknown> | void;
  onClose(): void;
}

/** Confirms and makes the active profile's block of `member`. */
export function BlockSheet({ member, onBlocked, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { blockMember } = useBlockActions();
  const confirmSave = useSaveFeedback();
  const name = member.displayName;

  async function confirmBlock(): Promise<void> {
    await blockMember(member.id);
    await onBlocked?.();
    confirmSave(t('blocks.blocked', { name }));
    onClose();
  }

  return (
    <ConfirmSheet
      title={t('blocks.confirmTitle', { name })}
      message={t('blocks.confirmMessage', { name })}
      confirmLabel={t('blocks.block')}
      onConfirm={confirmBlock}
      onClose={onClose}
    />
  );
}
