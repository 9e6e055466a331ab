import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useTheme } from '@/context/ThemeContext';
import { useSaveFeedback } from '@/hooks/useAction';
import { useDateLabels } from '@/hooks/useDateLabels';
import { useDevices, type SignedInDevice } from '@/hooks/useDevices';

import { SubScreen } from '../navigation/SubScreen';
import { ListCard } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Icon, IconBadge } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { EmptyState, RequestState } from '../ui/States';
import { Text } from '../ui/Text';

export function DeviceList(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { describeInstant } = useDateLabels();
  const confirmSave = useSaveFeedback();
  const { query, revokeDevice } = useDevices();
  const [selected, setSelected] = useState<SignedInDevice | null>(null);
  const getName = (device: SignedInDevice): string => device.name ?? t('devices.unnamed');
  const describeSignIn = (device: SignedInDevice): string =>
    t('devices.signedIn', { time: describeInstant(Date.parse(device.signedInAt)) });
  const describeActivity = (device: SignedInDevice): string =>
    t('devices.lastActive', { time: describeInstant(Date.parse(device.lastActiveAt)) });

  async function signOutDevice(device: SignedInDevice): Promise<void> {
    await revokeDevice(device.id);
    setSelected(null);
    confirmSave(t('devices.signedOut', { name: getName(device) }));
  }

  if (!query.data) {
    return (
      <SubScreen title={t('devices.title')} layout="centered">
        <RequestState query={query} />
      </SubScreen>
    );
  }
  const current = query.data.find((device) => device.isCurrent);
  const others = query.data.filter((device) => !device.isCurrent);
  return (
    <SubScreen title={t('devices.title')}>
      {current && (
        <ListCard caption={t('devices.thisPhone')}>
          <ListRow
            leading={<IconBadge icon="phone-portrait" />}
            title={getName(current)}
            subtitle={describeSignIn(current)}
          />
        </ListCard>
      )}
      {others.length === 0 ? (
        <EmptyState
          icon="shield-checkmark-outline"
          title={t('devices.emptyTitle')}
          message={t('devices.emptyMessage')}
        />
      ) : (
        <>
          <ListCard caption={t('devices.otherPhones')}>
            {others.map((device) => (
              <ListRow
                key={device.id}
                leading={<IconBadge icon="phone-portrait-outline" color="blue" />}
                title={getName(device)}
                subtitle={describeActivity(device)}
                aria-label={`${t('devices.signOutNamed', { name: getName(device) })}, ${describeActivity(device)}`}
                trailing={<Icon name="log-out-outline" size={24} color={colors.danger} />}
                onPress={() => setSelected(device)}
              />
            ))}
          </ListCard>
          <Text variant="small">{t('devices.hint')}</Text>
        </>
      )}
      {selected && (
        <ConfirmSheet
          title={t('devices.confirmTitle', { name: getName(selected) })}
          message={t('devices.confirmMessage')}
          confirmLabel={t('devices.confirm')}
          onConfirm={() => signOutDevice(selected)}
          onClose={() => setSelected(null)}
        >
          <Text variant="small">{describeSignIn(selected)}</Text>
        </ConfirmSheet>
      )}
    </SubScreen>
  );
}
