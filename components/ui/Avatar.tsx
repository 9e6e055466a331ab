import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FONTS, type AccentName } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  profile: { displayName: string; avatarColor: AccentName };
  size?: number;
}

export function Avatar({ profile, size = 40 }: Props): ReactNode {
  const { accents, colors } = useTheme();
  const [initial] = Array.from(profile.displayName.trim());
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: accents[profile.avatarColor].color,
      }}
    >
      {initial ? (
        <Text
          color="onAccent"
          allowFontScaling={false}
          style={{ fontFamily: FONTS.semibold, fontSize: size * 0.44, lineHeight: size * 0.6 }}
        >
          {initial.toUpperCase()}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} color={colors.onAccent} />
      )}
    </View>
  );
}
