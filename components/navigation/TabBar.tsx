import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { CARD_SHADOW, FONTS, SPACING, TAB_BAR_HEIGHT, type IconName } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useContentStyle } from '@/hooks/useContentStyle';
import { createStyleHook } from '@/hooks/useStyles';

import { CountBadge } from '../ui/CountBadge';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { FrostedFill } from './FrostedFill';
import { MoreMenu } from './MoreMenu';

const MIN_WIDTH_FOR_FULL_LABELS = 350;

export interface Tab {
  routeName: string;
  label: string;
  icon: IconName;
  activeIcon: IconName;
  unreadCount?: number;
}

interface TabButtonProps extends Omit<Tab, 'routeName'> {
  isActive: boolean;
  onPress(): void;
}

function TabButton(props: TabButtonProps): ReactNode {
  const { label, icon, activeIcon, unreadCount = 0, isActive, onPress } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const fontSize = useWindowDimensions().width < MIN_WIDTH_FOR_FULL_LABELS ? 10 : 11;
  const color = isActive ? 'accent' : 'secondaryText';
  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      aria-label={unreadCount > 0 ? t('tabs.withUnread', { label, count: unreadCount }) : label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Icon name={isActive ? activeIcon : icon} size={24} color={colors[color]} />
        <CountBadge count={unreadCount} style={styles.badge} />
      </View>
      <Text
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
        style={[styles.label, { fontSize }]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function TabBar(props: BottomTabBarProps & { tabs: Tab[] }): ReactNode {
  const { tabs, state, navigateToTab, insets } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const contentStyle = useContentStyle();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function openTab(routeName: string): void {
    const route = state.routes.find(({ name }) => name === routeName);
    if (route) navigateToTab(route.key);
  }

  return (
    <View
      pointerEvents="box-none"
      style={[contentStyle, styles.container, { bottom: insets.bottom + SPACING.sm }]}
    >
      <View role="tablist" style={styles.pill}>
        <FrostedFill color={colors.card} />
        {tabs.map(({ routeName, ...tab }) => (
          <TabButton
            key={routeName}
            {...tab}
            isActive={state.routes[state.index]?.name === routeName}
            onPress={() => openTab(routeName)}
          />
        ))}
        <TabButton
          label={t('tabs.more')}
          icon="ellipsis-horizontal"
          activeIcon="ellipsis-horizontal"
          isActive={isMenuOpen}
          onPress={() => setIsMenuOpen(true)}
        />
      </View>
      {isMenuOpen && <MoreMenu onClose={() => setIsMenuOpen(false)} />}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: { position: 'absolute' },
  pill: {
    flexDirection: 'row',
    height: TAB_BAR_HEIGHT,
    paddingHorizontal: SPACING.xs,
    borderRadius: TAB_BAR_HEIGHT / 2,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: CARD_SHADOW,
    overflow: 'hidden',
  },
  tab: { flexGrow: 1, alignItems: 'center', gap: 1 },
  label: { fontFamily: FONTS.semibold, lineHeight: 14 },
  badge: { position: 'absolute', top: -4, left: 15 },
}));
