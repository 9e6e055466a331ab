import type { PropsWithChildren, ReactNode } from 'react';
import { Modal } from 'react-native';

import { useReducedMotion } from '@/context/ThemeContext';

type Props = PropsWithChildren<{
  label: string;
  /** Called by Android's back button. */
  onClose(): void;
}>;

/** A transparent layer over the whole screen, which fades in. Open while it is rendered. */
export function Overlay({ label, onClose, children }: Props): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      aria-label={label}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
