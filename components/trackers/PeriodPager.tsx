import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme';

import { IconButton } from '../ui/Button';
import { Column, Row } from '../ui/Layout';

interface Props {
  hasEarlier: boolean;
  hasLater: boolean;
  onMove(direction: 1 | -1): void;
}

/** Arrows to the neighbouring periods, around the name of the current one. */
export function PeriodPager(props: PropsWithChildren<Props>): ReactNode {
  const { hasEarlier, hasLater, onMove, children } = props;
  const { t } = useTranslation();
  const hasArrows = hasEarlier || hasLater;
  return (
    <Row gap="none" style={{ minHeight: MIN_TARGET_SIZE, marginHorizontal: -SPACING.sm }}>
      {hasArrows && (
        <IconButton
          variant="plain"
          icon="chevron-back"
          label={t('history.earlier')}
          disabled={!hasEarlier}
          onPress={() => onMove(-1)}
        />
      )}
      <Column gap="none" isFlexible>
        {children}
      </Column>
      {hasArrows && (
        <IconButton
          variant="plain"
          icon="chevron-forward"
          label={t('history.later')}
          disabled={!hasLater}
          onPress={() => onMove(1)}
        />
      )}
    </Row>
  );
}
