import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FONTS, MAX_BAR_FONT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import { useAdapters } from '@/context/AdaptersContext';
import { WARNING_SOURCES } from '@/domain/emergency/sources';
import { useAction } from '@/hooks/useAction';
import { createStyleHook } from '@/hooks/useStyles';
import type { CardContent, Fact } from '@/services/emergency/cardContent';

import { Card, ListCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

/** A longer name in the largest type would push the warnings off the screen. */
const MAX_LARGE_NAME_LENGTH = 30;

interface Props {
  content: CardContent;
}

function FactLine({ label, value, isCritical }: Fact): ReactNode {
  const styles = useStyles();
  const color = isCritical ? 'danger' : 'text';
  return (
    <Text color={color} style={styles.largeText}>
      {label}:{' '}
      <Text color={color} style={[styles.largeText, styles.strong]}>
        {value}
      </Text>
    </Text>
  );
}

export function CardIdentity({
  name,
  keyFacts,
}: Pick<CardContent, 'name' | 'keyFacts'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.identity}>
      <View style={styles.nameBand}>
        <Text
          role="heading"
          variant={name.length > MAX_LARGE_NAME_LENGTH ? 'title' : 'display'}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          color="onAccent"
        >
          {name}
        </Text>
        <Text variant="heading" color="onAccent">
          {t('emergencyCard.diagnosis')}
        </Text>
      </View>
      {keyFacts.length > 0 && (
        <View style={styles.facts}>
          {keyFacts.map((fact) => (
            <FactLine key={fact.label} {...fact} />
          ))}
        </View>
      )}
    </View>
  );
}

export function CardMedicines({ content }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Card caption={t('emergencyCard.medicines')}>
      {content.medicines.length === 0 && <Text>{t('emergencyCard.noMedicines')}</Text>}
      {content.medicines.map(({ medication, amounts, frequency, cycleDay, notices }) => (
        <Column key={medication.id} gap="none">
          <Text variant="heading">{medication.name}</Text>
          <Text>
            {amounts} · {frequency}
          </Text>
          {medication.instructions ? <Text>{medication.instructions}</Text> : null}
          {cycleDay ? <Text>{t('steroidStatus.cycleToday', { cycleDay })}</Text> : null}
          {notices.map((notice) => (
            <Text key={notice} variant="bodyStrong" color="warning">
              {notice}
            </Text>
          ))}
        </Column>
      ))}
    </Card>
  );
}

export function CardCare({ content }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <Card caption={t('emergencyCard.plan')}>
        <Text style={styles.largeText}>{content.plan || t('emergencyCard.noPlan')}</Text>
      </Card>
      {content.supportFacts.length > 0 && (
        <Card caption={t('emergencyCard.support')}>
          {content.supportFacts.map(({ label, value }) => (
            <Column key={label} gap="none">
              <Text variant="heading">{label}</Text>
              <Text>{value}</Text>
            </Column>
          ))}
        </Card>
      )}
    </>
  );
}

export function CardSources(): ReactNode {
  const { t } = useTranslation();
  const { webBrowser } = useAdapters();
  const opening = useAction(webBrowser.openPage, { showsErrorToast: true });
  return (
    <>
      <ListCard caption={t('emergencyCard.sources')}>
        {WARNING_SOURCES.map(({ name, address }) => (
          <ListRow
            key={address}
            role="link"
            title={name}
            subtitle={address}
            trailing={<Icon name="open-outline" size={20} />}
            onPress={() => opening.run(`https://${address}`)}
          />
        ))}
      </ListCard>
      <Text variant="small">{t('emergencyCard.disclaimer')}</Text>
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  identity: {
    overflow: 'hidden',
    borderRadius: RADIUS.lg,
    borderWidth: 2,
    borderColor: colors.danger,
    backgroundColor: colors.card,
  },
  nameBand: {
    paddingHorizontal: SPACING.md - 2,
    paddingVertical: 10,
    backgroundColor: colors.danger,
  },
  facts: { paddingHorizontal: SPACING.md - 2, paddingVertical: 10 },
  largeText: { fontSize: 18, lineHeight: 26 },
  strong: { fontFamily: FONTS.bold },
}));
