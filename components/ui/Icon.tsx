import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { AccentName, IconName } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useFontScale } from '@/hooks/useFontScale';

interface IconProps {
  name: IconName;
  size?: number;
  /** A colour value. The default is the secondary text colour. */
  color?: string;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 22, color }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? colors.secondaryText} />;
}

/** An icon that stays centred on the first line of the text beside it, at any text size. */
export function LineIcon({ lineHeight, ...props }: IconProps & { lineHeight: number }): ReactNode {
  return (
    <View style={{ minHeight: lineHeight * useFontScale(), justifyContent: 'center' }}>
      <Icon {...props} />
    </View>
  );
}

interface IconBadgeProps {
  icon: IconName;
  /** The default is the user's accent. */
  color?: AccentName;
  size?: number;
}

export function IconBadge({ icon, color, size = 40 }: IconBadgeProps): ReactNode {
  const { accents, colors } = useTheme();
  const tone = color ? accents[color] : { color: colors.accent, tint: colors.accentTint };
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: tone.tint,
      }}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} color={tone.color} />
    </View>
  );
}
