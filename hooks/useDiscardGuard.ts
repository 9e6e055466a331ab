import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

export interface DiscardGuard {
  isAsking: boolean;
  discardChanges(): void;
  keepEditing(): void;
  /** Runs `navigate` without asking, as after a save. */
  leaveScreen(navigate: () => void): void;
}

/** Holds back any way of leaving the screen while `hasChanges`. Render it with DiscardSheet. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const [blocked, setBlocked] = useState<{ repeat(): void } | null>(null);
  const [isLeaving, setIsLeaving] = useState(false);
  const disablePrevention = usePreventRemove(hasChanges && !isLeaving, setBlocked);

  function leaveScreen(navigate: () => void): void {
    setIsLeaving(true);
    setBlocked(null);
    disablePrevention();
    navigate();
  }

  return {
    isAsking: blocked !== null,
    discardChanges: () => leaveScreen(() => blocked?.repeat()),
    keepEditing: () => setBlocked(null),
    leaveScreen,
  };
}
