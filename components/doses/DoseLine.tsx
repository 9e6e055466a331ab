import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING, type ColorName, type IconName } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useFontScale } from '@/hooks/useFontScale';

import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Badge {
  border: ColorName;
  fill: ColorName;
  icon?: IconName;
}

/** Only a taken dose has a tick, so that a glance cannot mistake an open one for it. */
const BADGES = {
  later: { border: 'secondaryText', fill: 'card' },
  due: { border: 'accent', fill: 'accentTint' },
  missed: { border: 'warning', fill: 'warningTint' },
  taken: { border: 'accent', fill: 'accent', icon: 'checkmark' },
  skipped: { border: 'secondaryText', fill: 'secondaryText', icon: 'remove' },
} satisfies Record<string, Badge>;

/** With less room for the badge and the text, the side control moves below them. */
const MIN_MAIN_WIDTH = 200;

type LineState = keyof typeof BADGES;

interface Control {
  label: string;
  onPress(): void;
}

interface Props {
  state: LineState;
  title: string;
  /** Makes the badge a button. Without it, the badge is part of the details button. */
  badgeControl?: Control;
  sideControl: Control & { text: string };
  onOpenDetails(): void;
}

function StateBadge({ state }: { state: LineState }): ReactNode {
  const { colors } = useTheme();
  const { border, fill, icon }: Badge = BADGES[state];
  return (
    <View style={[styles.badge, { borderColor: colors[border], backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={24} color={colors.onAccent} />}
    </View>
  );
}

/** One line of a dose list. Its parts keep their positions when the dose is marked. */
export function DoseLine(props: PropsWithChildren<Props>): ReactNode {
  const { state, title, badgeControl, sideControl, onOpenDetails, children } = props;
  const { t } = useTranslation();
  const fontScale = useFontScale();
  return (
    <Row wraps gap="none" align="stretch">
      <Row
        gap="none"
        align="stretch"
        style={[styles.main, { flexBasis: MIN_MAIN_WIDTH * fontScale }]}
      >
        {badgeControl && (
          <Touchable
            aria-label={badgeControl.label}
            onPress={() => badgeControl.onPress()}
            style={styles.badgeCell}
          >
            <StateBadge state={state} />
          </Touchable>
        )}
        <Touchable
          accessibilityHint={t('doses.detailsHint')}
          onPress={onOpenDetails}
          style={styles.details}
        >
          {!badgeControl && (
            <View style={styles.badgeCell}>
              <StateBadge state={state} />
            </View>
          )}
          <Column gap="none" isFlexible style={styles.text}>
            <Text variant="bodyStrong">{title}</Text>
            {children}
          </Column>
        </Touchable>
      </Row>
      <Touchable
        aria-label={sideControl.label}
        onPress={() => sideControl.onPress()}
        style={styles.side}
      >
        <Text variant="bodyStrong" color="accent">
          {sideControl.text}
        </Text>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  main: { flexGrow: 1, flexShrink: 1 },
  badgeCell: { width: 64, paddingLeft: SPACING.md, justifyContent: 'center' },
  badge: {
    width: 36,
    height: 36,
    borderRadius: 18,
    borderWidth: 2.5,
    alignItems: 'center',
    justifyContent: 'center',
  },
  details: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  text: { paddingVertical: SPACING.sm },
  side: {
    minWidth: 68,
    marginLeft: 'auto',
    alignItems: 'flex-end',
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.md,
  },
});
