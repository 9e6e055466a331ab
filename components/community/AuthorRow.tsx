import type { PropsWithChildren, ReactNode } from 'react';

import { useHasRoomForAvatar } from '@/hooks/useHasRoomForAvatar';
import type { Member } from '@/services/community/membership';

import { Avatar } from '../ui/Avatar';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

interface Props {
  author: Pick<Member, 'displayName' | 'avatarColor'>;
  title?: string;
  detail: string;
}

/** A member's name and a line about them. `children` are controls at its right. */
export function AuthorRow({
  author,
  title,
  detail,
  children,
}: PropsWithChildren<Props>): ReactNode {
  const hasRoomForAvatar = useHasRoomForAvatar();
  return (
    <Row style={{ gap: 12 }}>
      {hasRoomForAvatar && <Avatar profile={author} />}
      <Column gap="none" isFlexible>
        <Text variant="bodyStrong" numberOfLines={title ? undefined : 1}>
          {title ?? author.displayName}
        </Text>
        <Text variant="small">{detail}</Text>
      </Column>
      {children}
    </Row>
  );
}
