import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { useAdapters } from '@/context/AdaptersContext';
import { createStyleHook } from '@/hooks/useStyles';

import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Touchable } from '../ui/Touchable';

interface Props {
  names: string[];
  /** With it, each photo has a button that removes it. */
  onRemove?(name: string): void;
}

/** Photos that are still on this phone. */
export function DraftPhotos({ names, onRemove }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { photos } = useAdapters();
  if (names.length === 0) return null;
  return (
    <Row wraps>
      {names.map((name, index) => (
        <View key={name} style={styles.tile}>
          <Image
            accessible
            accessibilityLabel={t('photos.position', { number: index + 1, total: names.length })}
            source={{ uri: photos.getPhotoUri(name) }}
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
          {onRemove && (
            <Touchable
              aria-label={t('composer.removePhoto', { number: index + 1 })}
              onPress={() => onRemove(name)}
              style={styles.removeButton}
            >
              <View style={styles.removeMark}>
                <Icon name="close" size={18} />
              </View>
            </Touchable>
          )}
        </View>
      ))}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tile: {
    width: 82,
    height: 82,
    borderRadius: RADIUS.md,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  removeButton: { alignSelf: 'flex-end', alignItems: 'flex-end', justifyContent: 'flex-start' },
  removeMark: { margin: 4, padding: 4, borderRadius: RADIUS.pill, backgroundColor: colors.card },
}));
