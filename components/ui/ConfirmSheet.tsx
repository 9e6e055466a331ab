import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/useAction';
import { useButtonPairStyles } from '@/hooks/useButtonPairStyles';
import type { DiscardGuard } from '@/hooks/useDiscardGuard';

import { Button, type ButtonVariant } from './Button';
import { ErrorText } from './Field';
import { Column } from './Layout';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  confirmVariant?: ButtonVariant;
  isConfirmDisabled?: boolean;
  /** The sheet shows progress while this runs and its failure. The caller closes the sheet. */
  onConfirm(): Promise<unknown> | void;
  onClose(): void;
}

export function ConfirmSheet(props: PropsWithChildren<Props>): ReactNode {
  const { t } = useTranslation();
  const confirmation = useAction(async () => props.onConfirm());
  const buttonStyles = useButtonPairStyles('row-reverse');
  const footer = (
    <>
      <ErrorText message={confirmation.errorMessage} />
      <Column gap="sm" style={buttonStyles.pair}>
        <Button
          label={props.confirmLabel}
          variant={props.confirmVariant ?? 'danger'}
          disabled={props.isConfirmDisabled}
          isLoading={confirmation.isRunning}
          onPress={confirmation.run}
          style={buttonStyles.button}
        />
        <Button
          label={props.cancelLabel ?? t('common.cancel')}
          variant="neutral"
          onPress={props.onClose}
          style={buttonStyles.button}
        />
      </Column>
    </>
  );
  return (
    <Sheet title={props.title} footer={footer} onClose={props.onClose}>
      <Text color="secondaryText">{props.message}</Text>
      {props.children}
    </Sheet>
  );
}

type DiscardSheetProps = Pick<DiscardGuard, 'isAsking' | 'discardChanges' | 'keepEditing'>;

export function DiscardSheet({
  isAsking,
  discardChanges,
  keepEditing,
}: DiscardSheetProps): ReactNode {
  const { t } = useTranslation();
  if (!isAsking) return null;
  return (
    <ConfirmSheet
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={discardChanges}
      onClose={keepEditing}
    />
  );
}
