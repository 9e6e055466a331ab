import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_BAR_FONT_SCALE, RADIUS } from '@/constants/theme';
import { useImageUri } from '@/hooks/usePosts';
import { createStyleHook } from '@/hooks/useStyles';
import type { PostImage } from '@/services/community/posts';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ImageViewer } from './ImageViewer';

const MIN_ASPECT_RATIO = 0.9;
const MAX_ASPECT_RATIO = 2;
/** The image indexes of each column, by the number of images. */
const COLUMNS = [
  [],
  [[0]],
  [[0], [1]],
  [[0], [1, 2]],
  [
    [0, 2],
    [1, 3],
  ],
];

interface ThumbnailProps {
  image: PostImage;
  label: string;
  onOpen(): void;
}

function Thumbnail({ image, label, onOpen }: ThumbnailProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data: uri, isError, refetch } = useImageUri(image.id, 'thumbnail');
  return (
    <Touchable
      aria-label={isError ? t('photos.reload') : label}
      onPress={isError ? () => refetch() : onOpen}
      style={styles.thumbnail}
    >
      {uri ? (
        <Image
          accessibilityLabel={label}
          source={{ uri }}
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={isError ? 'refresh' : 'image-outline'} size={28} />
      )}
      {isError && (
        <Text variant="small" color="text" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {t('common.tryAgain')}
        </Text>
      )}
    </Touchable>
  );
}

export function PostImages({ images }: { images: PostImage[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  // In landscape, a grid of the card's width would be taller than the window.
  const maxWidth = useWindowDimensions().height;
  const [first] = images;
  if (!first) return null;

  const ownRatio = Math.min(
    Math.max(first.width / first.height, MIN_ASPECT_RATIO),
    MAX_ASPECT_RATIO,
  );
  const thumbnails = images.map((image, index) => (
    <Thumbnail
      key={image.id}
      image={image}
      label={t('photos.position', { number: index + 1, total: images.length })}
      onOpen={() => setOpenIndex(index)}
    />
  ));
  return (
    <View style={[styles.grid, { maxWidth, aspectRatio: images.length === 1 ? ownRatio : 3 / 2 }]}>
      {COLUMNS[images.length]?.map((indexes) => (
        <View key={indexes.join()} style={styles.column}>
          {indexes.map((index) => thumbnails[index])}
        </View>
      ))}
      {openIndex !== null && (
        <ImageViewer images={images} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  grid: { flexDirection: 'row', gap: 3, marginTop: 4, borderRadius: RADIUS.md, overflow: 'hidden' },
  column: { flex: 1, gap: 3 },
  thumbnail: { flex: 1, alignItems: 'center', backgroundColor: colors.border },
}));
