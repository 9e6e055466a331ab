import { router, type Href } from 'expo-router';
import type { ParseKeys } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_SHADOW, RADIUS, SPACING, TAB_BAR_HEIGHT, type IconName } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useContentStyle } from '@/hooks/useContentStyle';
import { useFontScale } from '@/hooks/useFontScale';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { createStyleHook } from '@/hooks/useStyles';

import { Divider } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Overlay } from '../ui/Overlay';

const COLUMN_WIDTH = 248;

const MENU_ITEMS: { labelKey: ParseKeys; icon: IconName; href: Href }[] = [
  { labelKey: 'menu.switchProfile', icon: 'people-outline', href: '/profiles' },
  { labelKey: 'emergencyCard.title', icon: 'medical-outline', href: '/emergency-card' },
  { labelKey: 'visitReport.title', icon: 'document-text-outline', href: '/visit-report' },
  { labelKey: 'news.title', icon: 'newspaper-outline', href: '/news' },
  { labelKey: 'getInvolved.title', icon: 'bulb-outline', href: '/get-involved' },
  { labelKey: 'clinic.title', icon: 'business-outline', href: '/clinic' },
  { labelKey: 'menu.settings', icon: 'settings-outline', href: '/settings' },
];

export function MoreMenu({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const contentStyle = useContentStyle();
  const insets = useSafeAreaInsets();
  // In one column, a short window would hide the last items.
  const columnCount = useIsShortWindow() ? 2 : 1;
  const width = COLUMN_WIDTH * columnCount * useFontScale();
  const verticalPadding = {
    paddingTop: insets.top + SPACING.md,
    paddingBottom: insets.bottom + TAB_BAR_HEIGHT + SPACING.md,
  };
  return (
    <Overlay label={t('tabs.more')} onClose={onClose}>
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <View pointerEvents="box-none" style={[contentStyle, styles.anchor, verticalPadding]}>
        <View style={[styles.menu, { width }]}>
          <ScrollView contentContainerStyle={styles.items}>
            {MENU_ITEMS.map(({ labelKey, icon, href }, index) => (
              <View key={labelKey} style={{ width: `${100 / columnCount}%` }}>
                {index >= columnCount && <Divider />}
                <ListRow
                  title={t(labelKey)}
                  leading={<Icon name={icon} color={colors.accent} />}
                  trailing={null}
                  onPress={() => {
                    onClose();
                    router.push(href);
                  }}
                />
              </View>
            ))}
          </ScrollView>
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop, opacity: 0.6 },
  items: { flexDirection: 'row', flexWrap: 'wrap' },
  anchor: { flex: 1, alignItems: 'flex-end', justifyContent: 'flex-end' },
  menu: {
    maxWidth: '100%',
    flexShrink: 1,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
    boxShadow: CARD_SHADOW,
  },
}));
