import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/context/AdaptersContext';
import { useFormatter } from '@/context/FormatContext';
import { useAccount } from '@/context/SessionContext';
import { profileKind, type Profile } from '@/domain/profiles';
import { getOffsetMs, toLocalDateTime } from '@/domain/time';
import { useSaveFeedback } from '@/hooks/useAction';
import { useNow } from '@/hooks/useNow';
import { buildUpdate } from '@/storage/recordStore';

import { Banner } from '../ui/Banner';
import { ConfirmSheet } from '../ui/ConfirmSheet';

function getCityName(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

/** Says so when the profile's clock differs from this phone's, and offers to change it. */
export function TimeZoneNotice({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const { records } = useAccount();
  const { formatTime } = useFormatter();
  const confirmSave = useSaveFeedback();
  const [isConfirming, setIsConfirming] = useState(false);
  const now = useNow();
  const phoneZone = useAdapters().clock.getTimeZone();
  if (getOffsetMs(now, phoneZone) === getOffsetMs(now, profile.timeZone)) return null;

  const values = {
    name: profile.displayName,
    profileCity: getCityName(profile.timeZone),
    phoneCity: getCityName(phoneZone),
    time: formatTime(toLocalDateTime(now, profile.timeZone).time),
  };

  async function changeTimeZone(): Promise<void> {
    await records.commitWrites([buildUpdate(profileKind, profile, { timeZone: phoneZone })]);
    setIsConfirming(false);
    confirmSave(t('timeZone.changed'));
  }

  return (
    <>
      <Banner
        icon="globe-outline"
        message={t('timeZone.notice', values)}
        action={{ label: t('timeZone.change', values), onPress: () => setIsConfirming(true) }}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('timeZone.change', values)}
          message={t('timeZone.confirmMessage', values)}
          confirmLabel={t('timeZone.confirm')}
          confirmVariant="primary"
          onConfirm={changeTimeZone}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
