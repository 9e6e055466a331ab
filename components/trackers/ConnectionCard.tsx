import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { calculateConnection } from '@/domain/trackers/connection';
import type { TrackerSeries } from '@/domain/trackers/series';
import { useScaledWindowWidth } from '@/hooks/useFontScale';
import { useTrackerLabels } from '@/hooks/useTrackerLabels';

import { Card } from '../ui/Card';
import { IconBadge } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

const MIN_WIDTH_WITH_ICON = 300;

interface Props {
  primary: TrackerSeries;
  overlay: TrackerSeries;
}

export function ConnectionCard({ primary, overlay }: Props): ReactNode {
  const { t } = useTranslation();
  const { describeConnection } = useTrackerLabels();
  const hasRoomForIcon = useScaledWindowWidth() >= MIN_WIDTH_WITH_ICON;
  const connection = useMemo(
    () => calculateConnection(primary.points, overlay.points),
    [primary, overlay],
  );
  const isConnected =
    connection.result === 'sameDirection' || connection.result === 'oppositeDirection';
  return (
    <Card>
      <Row gap="md" align="flex-start">
        {hasRoomForIcon && <IconBadge icon="git-compare" />}
        <Column gap="xs" isFlexible>
          <Text aria-live="polite">
            {describeConnection(primary.tracker, overlay.tracker, connection)}
          </Text>
          {isConnected && <Text variant="small">{t('connections.caution')}</Text>}
        </Column>
      </Row>
    </Card>
  );
}
