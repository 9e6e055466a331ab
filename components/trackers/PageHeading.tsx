import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, useWindowDimensions } from 'react-native';

import { SPACING, type AccentName, type IconName } from '@/constants/theme';

import { IconBadge } from '../ui/Icon';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';

const MIN_HEIGHT_WITH_ICON = 640;

interface Props {
  icon: IconName;
  color?: AccentName;
  title: string;
  message?: string;
}

/** The centred heading of a PagedScreen. */
export function PageHeading({ icon, color, title, message }: Props): ReactNode {
  const isTall = useWindowDimensions().height >= MIN_HEIGHT_WITH_ICON;
  // A page replaces another without navigation, so a screen reader would say nothing.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
  // tabIndex lets a keyboard or switch scroll a page that has no control.
  return (
    <Column tabIndex={0} gap="sm" align="center" style={isTall && { paddingVertical: SPACING.sm }}>
      {isTall && <IconBadge icon={icon} color={color} size={64} />}
      <Text role="heading" variant="display" isCentered>
        {title}
      </Text>
      {message && (
        <Text color="secondaryText" isCentered>
          {message}
        </Text>
      )}
    </Column>
  );
}
