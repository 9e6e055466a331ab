import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_SHADOW, SPACING, TAB_BAR_HEIGHT } from '@/constants/theme';
import { useActiveProfile } from '@/context/ProfilesContext';
import { useTheme } from '@/context/ThemeContext';
import { useContentStyle } from '@/hooks/useContentStyle';
import { createStyleHook } from '@/hooks/useStyles';
import { useToastClearance } from '@/hooks/useToastClearance';

import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { FrostedFill } from './FrostedFill';

const MAIN_ACTION_HEIGHT = 64;

interface HeaderProps {
  title: string;
  subtitle?: string;
}

interface FrameProps {
  /** The tab's main action, which floats above the tab bar. */
  mainAction?: { label: string; onPress(): void };
}

export function LargeHeader({ title, subtitle }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const { activeProfile } = useActiveProfile();
  return (
    <Row>
      <Column gap="none" isFlexible>
        <Text role="heading" variant="display" maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        {subtitle && <Text color="secondaryText">{subtitle}</Text>}
      </Column>
      <Touchable
        aria-label={t('profiles.switchFrom', { name: activeProfile.displayName })}
        onPress={() => router.push('/profiles')}
        style={{ alignItems: 'flex-end' }}
      >
        <Avatar profile={activeProfile} size={44} />
      </Touchable>
    </Row>
  );
}

/** The content container style of a tab's scroll view: clear of the bars and the main action. */
export function useTabContentStyle(hasMainAction: boolean): ViewStyle {
  const insets = useSafeAreaInsets();
  const actionHeight = hasMainAction ? MAIN_ACTION_HEIGHT : 0;
  return {
    ...useContentStyle(),
    paddingTop: insets.top + SPACING.md,
    paddingBottom: insets.bottom + TAB_BAR_HEIGHT + SPACING.xl + actionHeight,
  };
}

/** What surrounds a tab's scroll view. A tab with its own list uses this directly. */
export function TabFrame({ mainAction, children }: PropsWithChildren<FrameProps>): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const contentStyle = useContentStyle();
  const insets = useSafeAreaInsets();
  const actionBottom = insets.bottom + TAB_BAR_HEIGHT + SPACING.sm + 12;
  useToastClearance(actionBottom + (mainAction ? MAIN_ACTION_HEIGHT : 0));
  return (
    <View style={styles.screen}>
      {children}
      <View style={[styles.statusBar, { height: insets.top }]}>
        <FrostedFill color={colors.background} />
      </View>
      {mainAction && (
        <View
          pointerEvents="box-none"
          style={[contentStyle, styles.actionRow, { bottom: actionBottom }]}
        >
          <Button icon="add" {...mainAction} style={styles.action} />
        </View>
      )}
    </View>
  );
}

export function TabScreen(props: PropsWithChildren<HeaderProps & FrameProps>): ReactNode {
  const { title, subtitle, mainAction, children } = props;
  const contentStyle = useTabContentStyle(mainAction !== undefined);
  return (
    <TabFrame mainAction={mainAction}>
      <ScrollView contentContainerStyle={[contentStyle, { gap: SPACING.md }]}>
        <LargeHeader title={title} subtitle={subtitle} />
        {children}
      </ScrollView>
    </TabFrame>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  statusBar: { position: 'absolute', top: 0, left: 0, right: 0 },
  actionRow: { position: 'absolute', alignItems: 'flex-end' },
  action: { borderRadius: 26, paddingRight: 20, boxShadow: CARD_SHADOW },
}));
