import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

interface ScrollOverflow {
  isOverflowing: boolean;
  scrollViewProps: Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange'>;
}

/** Tracks whether the content of the ScrollView that takes `scrollViewProps` is taller than it. */
export function useScrollOverflow(): ScrollOverflow {
  const [viewHeight, setViewHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  return {
    // The two heights are rounded separately.
    isOverflowing: contentHeight > viewHeight + 1,
    scrollViewProps: {
      onLayout: ({ nativeEvent }) => setViewHeight(nativeEvent.layout.height),
      onContentSizeChange: (_, height) => setContentHeight(height),
    },
  };
}
