import type { ReactNode } from 'react';

import type { IconName } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import type { DeliveryState } from '@/domain/chat/conversations';

import { Icon } from '../ui/Icon';

const ICONS: Record<DeliveryState, IconName> = {
  sending: 'time-outline',
  sent: 'checkmark',
  delivered: 'checkmark-done',
  failed: 'alert-circle',
};

export function DeliveryIcon({
  state,
  color,
}: {
  state: DeliveryState;
  color?: string;
}): ReactNode {
  const { colors } = useTheme();
  return <Icon name={ICONS[state]} size={16} color={state === 'failed' ? colors.danger : color} />;
}
