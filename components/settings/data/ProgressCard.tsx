import type { ReactNode } from 'react';

import { useFormatter } from '@/context/FormatContext';

import { Card } from '../../ui/Card';
import { Row } from '../../ui/Layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';

export function ProgressCard({ label, progress }: { label: string; progress: number }): ReactNode {
  const { formatPercent } = useFormatter();
  return (
    <Card>
      <Row justify="space-between">
        <Text variant="bodyStrong">{label}</Text>
        <Text color="secondaryText" style={{ flexShrink: 0 }}>
          {formatPercent(progress)}
        </Text>
      </Row>
      <ProgressBar label={label} progress={progress} />
    </Card>
  );
}
