import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SubScreen } from '../navigation/SubScreen';
import { ListCard } from '../ui/Card';
import { Text } from '../ui/Text';
import { FactList } from './FactList';
import { LinkRow } from './LinkRow';

const SECTIONS = [
  {
    key: 'family',
    color: 'green',
    facts: [
      { key: 'health', icon: 'lock-closed' },
      { key: 'phrase', icon: 'key' },
    ],
  },
  { key: 'contact', color: 'teal', facts: [{ key: 'chats', icon: 'chatbubbles' }] },
  {
    key: 'members',
    color: 'blue',
    facts: [
      { key: 'profile', icon: 'person' },
      { key: 'posts', icon: 'newspaper' },
      { key: 'region', icon: 'location' },
    ],
  },
  {
    key: 'operator',
    color: 'orange',
    facts: [
      { key: 'account', icon: 'mail' },
      { key: 'activity', icon: 'time' },
      { key: 'shared', icon: 'people' },
    ],
  },
  {
    key: 'phone',
    color: 'purple',
    facts: [
      { key: 'unlocked', icon: 'phone-portrait' },
      { key: 'files', icon: 'document-text' },
    ],
  },
] as const;

export function PrivacyOverview(): ReactNode {
  const { t } = useTranslation();
  return (
    <SubScreen title={t('privacy.title')}>
      <Text color="secondaryText">{t('privacy.introduction')}</Text>
      {SECTIONS.map(({ key: sectionKey, color, facts }) => (
        <FactList
          key={sectionKey}
          caption={t(`privacy.audiences.${sectionKey}`)}
          facts={facts.map(({ key, icon }) => ({
            icon,
            color,
            ...t(`privacy.facts.${key}`, { returnObjects: true }),
          }))}
        />
      ))}
      <ListCard caption={t('privacy.control')}>
        <LinkRow page="export" icon="share" color="purple" title={t('dataExport.title')} />
        <LinkRow page="delete-account" icon="trash" color="red" title={t('deleteAccount.title')} />
      </ListCard>
    </SubScreen>
  );
}
