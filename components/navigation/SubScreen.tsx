import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_BAR_FONT_SCALE, SPACING } from '@/constants/theme';
import { useContentStyle } from '@/hooks/useContentStyle';
import type { Query } from '@/hooks/useRecordQuery';

import { IconButton } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { EmptyState, QueryView } from '../ui/States';
import { Text } from '../ui/Text';
import { Screen, type ScreenProps } from './Screen';

/** Goes to the previous screen, or to the start after a deep link. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface Props extends Omit<ScreenProps, 'header'> {
  title: string;
  subtitle?: string;
  /** One control at the right of the bar. */
  action?: ReactNode;
  /** `null` hides the back button. */
  onBack?: (() => void) | null;
}

export function SubScreen(props: PropsWithChildren<Props>): ReactNode {
  const { title, subtitle, action, onBack = navigateBack, ...screenProps } = props;
  const { t } = useTranslation();
  const header = (
    <Row gap="none" style={[useContentStyle(), styles.bar]}>
      {onBack && (
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          onPress={onBack}
          style={styles.back}
        />
      )}
      <Column gap="none" isFlexible>
        <Text
          role="heading"
          variant="title"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle && (
          <Text variant="small" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {subtitle}
          </Text>
        )}
      </Column>
      {action}
    </Row>
  );
  return <Screen header={header} {...screenProps} />;
}

export function MissingScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen layout="centered">
      <EmptyState
        icon="compass-outline"
        title={t('common.missingTitle')}
        message={t('common.missingMessage')}
        action={{ label: t('common.goBack'), onPress: navigateBack }}
      />
    </Screen>
  );
}

interface QueryScreenProps<Data> {
  query: Query<Data | null>;
  children(data: Data): ReactNode;
}

/** Renders the screen for one record, or its loading, error or missing state. */
export function QueryScreen<Data>({ query, children }: QueryScreenProps<Data>): ReactNode {
  if (query.status === 'ready')
    return query.data === null ? <MissingScreen /> : children(query.data);
  return (
    <SubScreen title="" layout="centered">
      <QueryView query={query}>{() => null}</QueryView>
    </SubScreen>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 64, paddingVertical: SPACING.xs },
  back: { marginLeft: -12 },
});
