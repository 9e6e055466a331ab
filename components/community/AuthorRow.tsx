import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import type { Member } from '@/services/community/membership';

import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

interface Props {
  author: Pick<Member, 'displayName' | 'avatarColor'>;
  title?: string;
  detail: string;
}

/** Who wrote a post. `children` are controls at its right. */
export function AuthorRow({
  author,
  title,
  detail,
  children,
}: PropsWithChildren<Props>): ReactNode {
  return (
    <Row style={{ gap: 12 }}>
      <Avatar profile={author} />
      <Column gap="none" isFlexible>
        <Text variant="bodyStrong">{title ?? author.displayName}</Text>
        <Text variant="small">{detail}</Text>
      </Column>
      {children}
    </Row>
  );
}

export function QuestionTag(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const style = {
    alignSelf: 'flex-start',
    paddingVertical: SPACING.xs,
    paddingLeft: 6,
    paddingRight: 10,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentTint,
  } as const;
  return (
    <Row gap="xs" style={style}>
      <Icon name="help-circle" size={18} color={colors.accent} />
      <Text variant="smallStrong" color="accent">
        {t('wall.question')}
      </Text>
    </Row>
  );
}
