import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_BAR_FONT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import { useContentStyle } from '@/hooks/useContentStyle';
import { createStyleHook } from '@/hooks/useStyles';

import { Screen } from '../navigation/Screen';
import { navigateBack } from '../navigation/SubScreen';
import { IconButton } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

interface Props {
  /** Names the flow and whom it is for. */
  caption: string;
  pageIndex: number;
  pageCount: number;
  footer: ReactNode;
}

/** A full-screen page of a short sequence, under a segmented progress bar and a close button. */
export function PagedScreen(props: PropsWithChildren<Props>): ReactNode {
  const { caption, pageIndex, pageCount, footer, children } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const header = (
    <Row style={[useContentStyle(), styles.header]}>
      <Column gap="sm" isFlexible>
        <Text
          variant="smallStrong"
          color="secondaryText"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {caption}
        </Text>
        <Row
          accessible
          role="img"
          aria-label={t('common.stepOf', { step: pageIndex + 1, total: pageCount })}
          gap="xs"
        >
          {Array.from({ length: pageCount }, (_, index) => (
            <View key={index} style={[styles.segment, index <= pageIndex && styles.reached]} />
          ))}
        </Row>
      </Column>
      <IconButton
        icon="close"
        label={t('common.close')}
        onPress={navigateBack}
        style={styles.close}
      />
    </Row>
  );
  // The key starts each page at the top.
  return (
    <Screen key={pageIndex} header={header} footer={footer}>
      {children}
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  header: { minHeight: 64, paddingVertical: SPACING.xs },
  segment: { flex: 1, height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.controlBorder },
  reached: { backgroundColor: colors.accent },
  close: { marginRight: -12 },
}));
