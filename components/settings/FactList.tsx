import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { AccentName, IconName } from '@/constants/theme';

import { Card } from '../ui/Card';
import { IconBadge } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

export interface Fact {
  icon: IconName;
  color?: AccentName;
  title: string;
  message: string;
}

/** A card of short explanations, each with an icon. */
export function FactList({ caption, facts }: { caption?: string; facts: Fact[] }): ReactNode {
  return (
    <Card caption={caption}>
      {facts.map(({ icon, color, title, message }) => (
        <Row key={title} accessible align="flex-start" style={styles.fact}>
          <IconBadge icon={icon} color={color} />
          <Column gap="none" isFlexible>
            <Text variant="bodyStrong">{title}</Text>
            <Text color="secondaryText" style={styles.message}>
              {message}
            </Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  fact: { gap: 12 },
  message: { fontSize: 15, lineHeight: 21 },
});
