import { useState, type PropsWithChildren, type ReactNode } from 'react';

import { DiscardSheet } from './ConfirmSheet';
import { Sheet, type SheetProps } from './Sheet';

type Props = PropsWithChildren<SheetProps & { hasChanges: boolean }>;

/** A Sheet that asks before it closes on unsaved changes. */
export function FormSheet({ hasChanges, onClose, children, ...props }: Props): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <Sheet onClose={hasChanges ? () => setIsAsking(true) : onClose} {...props}>
      {children}
      <DiscardSheet
        isAsking={isAsking}
        discardChanges={onClose}
        keepEditing={() => setIsAsking(false)}
      />
    </Sheet>
  );
}
