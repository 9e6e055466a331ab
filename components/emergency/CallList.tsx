import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useAdapters } from '@/context/AdaptersContext';
import { useToast } from '@/context/ToastContext';
import { toDialString } from '@/domain/emergency/forms';
import type { Contact } from '@/domain/emergency/records';

import { ListCard } from '../ui/Card';
import { IconBadge } from '../ui/Icon';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** Each row calls its contact. */
export function CallList({ contacts }: { contacts: Contact[] }): ReactNode {
  const { t } = useTranslation();
  const { dialer } = useAdapters();
  const { showToast } = useToast();
  if (contacts.length === 0) return null;

  function callContact({ phoneNumber }: Contact): void {
    dialer
      .dialNumber(toDialString(phoneNumber))
      .catch(() =>
        showToast({ message: t('contacts.callFailed', { phoneNumber }), isError: true }),
      );
  }

  return (
    <ListCard caption={t('contacts.tapToCall')}>
      {contacts.map((contact) => {
        const { id, name, relationship, phoneNumber } = contact;
        const description = [name, relationship, phoneNumber].filter(Boolean).join(', ');
        return (
          <Touchable
            key={id}
            aria-label={t('contacts.call', { description })}
            onPress={() => callContact(contact)}
            style={styles.row}
          >
            <Column gap="none" isFlexible>
              <Text variant="heading">{name}</Text>
              {relationship ? <Text>{relationship}</Text> : null}
              <Text variant="bodyStrong">{phoneNumber}</Text>
            </Column>
            <IconBadge icon="call" color="green" size={52} />
          </Touchable>
        );
      })}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 12,
  },
});
