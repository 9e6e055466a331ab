import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { AppError } from '@/api/errors';
import { useAdapters } from '@/context/AdaptersContext';
import { useAction } from '@/hooks/useAction';
import { useOperatorContact } from '@/hooks/useOperatorContact';

import { ListCard } from '../ui/Card';
import { IconBadge } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

export function AboutRows(): ReactNode {
  const { t } = useTranslation();
  const { device } = useAdapters();
  const { name, email } = useOperatorContact() ?? {};
  const writing = useAction(
    () =>
      Linking.openURL(`mailto:${email}`).catch(() => Promise.reject(new AppError('no_mail_app'))),
    { showsErrorToast: true },
  );
  return (
    <ListCard caption={t('settings.about')}>
      {email && (
        <ListRow
          role="link"
          leading={<IconBadge icon="help-buoy" color="teal" />}
          title={name ? t('settings.contactNamed', { name }) : t('settings.contact')}
          subtitle={email}
          onPress={writing.run}
        />
      )}
      <ListRow
        leading={<IconBadge icon="information" color="teal" />}
        title={t('settings.version')}
        trailing={<Text color="secondaryText">{device.appVersion}</Text>}
      />
    </ListCard>
  );
}
