import type { ComponentProps, ReactNode } from 'react';

import { useTheme } from '@/context/ThemeContext';

import { Icon } from './Icon';
import { ListRow } from './ListRow';

type Props = ComponentProps<typeof ListRow> & { isSelected: boolean };

export function RadioRow({ isSelected, ...props }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={isSelected ? colors.accent : undefined}
        />
      }
      {...props}
    />
  );
}
