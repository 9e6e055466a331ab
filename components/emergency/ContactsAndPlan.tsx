import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_CONTACT_COUNT } from '@/domain/emergency/forms';
import type { Contact } from '@/domain/emergency/records';
import type { Profile } from '@/domain/profiles';
import { useSickDayPlan } from '@/hooks/useEmergencyCard';

import { Button } from '../ui/Button';
import { Card, ListCard } from '../ui/Card';
import { IconBadge } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { QueryView } from '../ui/States';
import { Text } from '../ui/Text';
import { ContactSheet } from './ContactSheet';
import { SickDayPlanSheet } from './SickDayPlanSheet';

type OpenSheet = { type: 'contact'; contact?: Contact } | { type: 'plan' } | null;

/** Edits the contacts and the sick-day plan, each of which is saved at once from its own sheet. */
export function ContactsAndPlan({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const query = useSickDayPlan(profile.id);
  const [sheet, setSheet] = useState<OpenSheet>(null);
  const closeSheet = (): void => setSheet(null);
  return (
    <QueryView query={query}>
      {({ plan, contacts }) => (
        <>
          <ListCard caption={t('contacts.title')}>
            {contacts.map((contact) => (
              <ListRow
                key={contact.id}
                title={contact.name}
                subtitle={[contact.relationship, contact.phoneNumber].filter(Boolean).join('\n')}
                leading={<IconBadge icon="person" />}
                onPress={() => setSheet({ type: 'contact', contact })}
              />
            ))}
            {contacts.length < MAX_CONTACT_COUNT && (
              <ListRow
                title={t('contacts.add')}
                titleColor="accent"
                leading={<IconBadge icon="add" />}
                trailing={null}
                onPress={() => setSheet({ type: 'contact' })}
              />
            )}
          </ListCard>
          <Card caption={t('sickDayPlan.title')}>
            <Text color={plan ? 'text' : 'secondaryText'} numberOfLines={plan ? 5 : undefined}>
              {plan || t('sickDayPlan.fieldHint')}
            </Text>
            <Button
              variant="secondary"
              icon="create-outline"
              label={t(plan ? 'sickDayPlan.edit' : 'sickDayPlan.write')}
              onPress={() => setSheet({ type: 'plan' })}
            />
          </Card>
          {sheet?.type === 'contact' && (
            <ContactSheet profile={profile} contact={sheet.contact} onClose={closeSheet} />
          )}
          {sheet?.type === 'plan' && (
            <SickDayPlanSheet profile={profile} plan={plan} onClose={closeSheet} />
          )}
        </>
      )}
    </QueryView>
  );
}
