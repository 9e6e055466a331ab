import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING, type IconName } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { getReaction, REACTION_KINDS, type ReactionKind } from '@/domain/community/posts';
import { useSetReaction } from '@/hooks/usePosts';
import type { Post } from '@/services/community/posts';

import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable, type TouchableProps } from '../ui/Touchable';

const REACTION_ICONS: Record<ReactionKind, { own: IconName; other: IconName }> = {
  support: { own: 'heart', other: 'heart-outline' },
  helpful: { own: 'bulb', other: 'bulb-outline' },
  same: { own: 'hand-left', other: 'hand-left-outline' },
};

interface BarButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  text: string;
  isActive?: boolean;
}

function BarButton({ icon, text, isActive, style, ...props }: BarButtonProps): ReactNode {
  const { colors } = useTheme();
  const color = isActive ? 'accent' : 'secondaryText';
  return (
    <Touchable style={[styles.button, style]} {...props}>
      <Icon name={icon} color={colors[color]} />
      {text !== '' && (
        <Text variant="smallStrong" color={color}>
          {text}
        </Text>
      )}
    </Touchable>
  );
}

interface Props {
  post: Post;
  /** Without it there is no reply button, and a post has room to name its reactions. */
  onOpenReplies?(): void;
}

export function ReactionBar({ post, onOpenReplies }: Props): ReactNode {
  const { t } = useTranslation();
  const setReaction = useSetReaction(post.id);
  const showsNames = !onOpenReplies && !post.parentId;
  const replyLabel =
    post.replyCount > 0 ? t('wall.replyCount', { count: post.replyCount }) : t('wall.reply');
  return (
    <Row gap="none" wraps style={styles.bar}>
      {REACTION_KINDS.map((kind) => {
        const { count, isOwn } = getReaction(post.reactions, kind);
        const reaction = t(`wall.reactions.${kind}`);
        return (
          <BarButton
            key={kind}
            role="checkbox"
            aria-checked={isOwn}
            aria-label={t('wall.reactionLabel', { reaction, count })}
            icon={REACTION_ICONS[kind][isOwn ? 'own' : 'other']}
            text={[showsNames && reaction, count].filter(Boolean).join(' · ')}
            isActive={isOwn}
            onPress={() => setReaction({ kind, isOwn: !isOwn })}
          />
        );
      })}
      {onOpenReplies && (
        <BarButton
          aria-label={replyLabel}
          icon="chatbubble-outline"
          text={replyLabel}
          onPress={onOpenReplies}
          style={styles.replyButton}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: -SPACING.sm },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.xs,
    minWidth: 54,
    paddingHorizontal: SPACING.sm,
  },
  replyButton: { marginLeft: 'auto' },
});
