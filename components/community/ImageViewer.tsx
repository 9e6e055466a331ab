import { Image } from 'expo-image';
import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutRectangle,
} from 'react-native';

import { useContentStyle } from '@/hooks/useContentStyle';
import { useImageUri } from '@/hooks/usePosts';
import type { PostImage } from '@/services/community/posts';

import { SubScreen } from '../navigation/SubScreen';
import { IconButton } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Overlay } from '../ui/Overlay';
import { MissingData } from './ServerState';

const ZOOM_SCALE = 2.5;
const CONTROL_SIZE = 56;

interface PageProps {
  image: PostImage;
  label: string;
  frame: Pick<LayoutRectangle, 'width' | 'height'>;
  isZoomed: boolean;
}

/** Shows the thumbnail until the full image has arrived. */
function Page({ image, label, frame, isZoomed }: PageProps): ReactNode {
  const thumbnail = useImageUri(image.id, 'thumbnail');
  const full = useImageUri(image.id, 'full');
  const contentStyle = useContentStyle();
  const fittingScale = Math.min(frame.width / image.width, frame.height / image.height);
  const scale = isZoomed ? fittingScale * ZOOM_SCALE : fittingScale;
  const width = Math.max(image.width * scale, frame.width);
  const height = Math.max(image.height * scale, frame.height);
  const uri = full.data ?? thumbnail.data;
  if (!uri) {
    return (
      <ScrollView style={frame} contentContainerStyle={[contentStyle, styles.placeholder]}>
        <MissingData query={full} />
      </ScrollView>
    );
  }
  const picture = (
    <Image
      accessible
      accessibilityLabel={label}
      source={{ uri }}
      cachePolicy="none"
      contentFit="contain"
      style={{ width, height }}
    />
  );
  if (!isZoomed) return picture;
  return (
    <ScrollView tabIndex={0} style={frame} contentOffset={{ x: 0, y: (height - frame.height) / 2 }}>
      <ScrollView
        horizontal
        nestedScrollEnabled
        tabIndex={0}
        contentOffset={{ x: (width - frame.width) / 2, y: 0 }}
      >
        {picture}
      </ScrollView>
    </ScrollView>
  );
}

interface Props {
  images: PostImage[];
  initialIndex: number;
  onClose(): void;
}

/** Full screen. Buttons page and zoom, so that no gesture is needed. */
export function ImageViewer({ images, initialIndex, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const pagerRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);

  const describePosition = (imageIndex: number): string =>
    t('photos.position', { number: imageIndex + 1, total: images.length });

  function showImage(nextIndex: number): void {
    setIsZoomed(false);
    setIndex(nextIndex);
    pagerRef.current?.scrollTo({ x: nextIndex * width, animated: false });
  }

  const controlProps = { variant: 'secondary', size: CONTROL_SIZE } as const;
  const footer = (
    <Row gap="lg" justify="center">
      {images.length > 1 && (
        <IconButton
          {...controlProps}
          icon="chevron-back"
          label={t('photos.previous')}
          disabled={index === 0}
          onPress={() => showImage(index - 1)}
        />
      )}
      <IconButton
        {...controlProps}
        icon={isZoomed ? 'contract' : 'expand'}
        label={t(isZoomed ? 'photos.zoomOut' : 'photos.zoomIn')}
        onPress={() => setIsZoomed(!isZoomed)}
      />
      {images.length > 1 && (
        <IconButton
          {...controlProps}
          icon="chevron-forward"
          label={t('photos.next')}
          disabled={index === images.length - 1}
          onPress={() => showImage(index + 1)}
        />
      )}
    </Row>
  );

  return (
    <Overlay label={describePosition(index)} onClose={onClose}>
      <SubScreen
        title={describePosition(index)}
        layout="list"
        action={<IconButton icon="close" label={t('common.close')} onPress={onClose} />}
        footer={footer}
        onBack={null}
      >
        <View style={{ flex: 1 }} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
          <ScrollView
            ref={pagerRef}
            horizontal
            pagingEnabled
            tabIndex={0}
            scrollEnabled={!isZoomed}
            showsHorizontalScrollIndicator={false}
            onContentSizeChange={() => showImage(index)}
            onMomentumScrollEnd={({ nativeEvent }) =>
              setIndex(Math.round(nativeEvent.contentOffset.x / width))
            }
          >
            {images.map((image, imageIndex) => (
              <Page
                key={image.id}
                image={image}
                label={describePosition(imageIndex)}
                frame={{ width, height }}
                isZoomed={isZoomed && imageIndex === index}
              />
            ))}
          </ScrollView>
        </View>
      </SubScreen>
    </Overlay>
  );
}

const styles = StyleSheet.create({ placeholder: { flexGrow: 1, justifyContent: 'center' } });
