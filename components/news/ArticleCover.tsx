import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/context/ThemeContext';
import type { ArticleCategory } from '@/domain/news';

import { Icon } from '../ui/Icon';
import { CATEGORY_APPEARANCE } from './categoryAppearance';

interface Props {
  category: ArticleCategory;
  height: number;
  style?: ViewStyle;
}

/** A decorative picture in the category's colour. It fills the width that it is given. */
export function ArticleCover({ category, height, style }: Props): ReactNode {
  const appearance = CATEGORY_APPEARANCE[category];
  const { color, tint } = useTheme().accents[appearance.color];
  return (
    <View aria-hidden style={[styles.cover, { height, backgroundColor: tint }, style]}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Circle cx="6%" cy="100%" r={height * 0.6} fill={color} opacity={0.12} />
        <Circle cx="94%" cy="0%" r={height * 0.42} fill={color} opacity={0.12} />
        <Circle cx="82%" cy="78%" r={height * 0.08} fill={color} opacity={0.2} />
      </Svg>
      <Icon name={appearance.icon} size={Math.round(height * 0.42)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
