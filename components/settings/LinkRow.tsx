import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { AccentName, IconName } from '@/constants/theme';

import { IconBadge } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

interface Props {
  /** The route under `/settings`. */
  page: string;
  icon: IconName;
  color?: AccentName;
  title: string;
  subtitle?: string;
}

export function LinkRow({ page, icon, color, ...text }: Props): ReactNode {
  return (
    <ListRow
      {...text}
      leading={<IconBadge icon={icon} color={color} />}
      onPress={() => router.push(`/settings/${page}`)}
    />
  );
}
