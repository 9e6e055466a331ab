import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/context/SessionContext';
import type { Profile } from '@/domain/profiles';
import {
  CATALOGUE,
  CATALOGUE_GROUPS,
  getTrackerAppearance,
  isCatalogueKind,
  listCatalogueKinds,
  type CatalogueKind,
} from '@/domain/trackers/catalogue';
import { trackerKind, type Tracker } from '@/domain/trackers/records';
import { useMessages } from '@/hooks/useMessages';
import { enableCatalogueTracker } from '@/services/trackers';
import { buildUpdate } from '@/storage/recordStore';

import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { ErrorText } from '../ui/Field';
import { IconBadge } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { SwitchRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { CustomTrackerSheet } from './CustomTrackerSheet';

interface Props {
  profile: Profile;
  /** All of the profile's trackers, turned on or off. */
  trackers: Tracker[];
  onClose(): void;
}

export function CatalogueSheet({ profile, trackers, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { describeError } = useMessages();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isCreating, setIsCreating] = useState(false);

  function reportOutcome(write: Promise<unknown>): void {
    setErrorMessage(null);
    write.catch((error: unknown) => setErrorMessage(describeError(error)));
  }

  function setEnabled(tracker: Tracker, enabled: boolean): void {
    reportOutcome(account.records.commitWrites([buildUpdate(trackerKind, tracker, { enabled })]));
  }

  function renderCatalogueRow(kind: CatalogueKind): ReactNode {
    const tracker = trackers.find((candidate) => candidate.kind === kind);
    const name = t(`catalogue.${kind}.name`);
    return (
      <SwitchRow
        key={kind}
        leading={<IconBadge icon={CATALOGUE[kind].icon} color={CATALOGUE[kind].color} />}
        title={name}
        subtitle={t(`catalogue.${kind}.description`)}
        value={tracker?.enabled ?? false}
        onChange={(enabled) =>
          tracker
            ? setEnabled(tracker, enabled)
            : reportOutcome(enableCatalogueTracker(account, profile.id, kind, name))
        }
      />
    );
  }

  const customTrackers = trackers.filter(({ kind }) => !isCatalogueKind(kind));
  const footer = (
    <>
      <ErrorText message={errorMessage} />
      <Row wraps>
        <Button
          variant="secondary"
          icon="add"
          label={t('trackers.createCustom')}
          onPress={() => setIsCreating(true)}
          style={{ flexGrow: 1 }}
        />
        <Button label={t('common.done')} onPress={onClose} style={{ flexGrow: 2 }} />
      </Row>
    </>
  );
  return (
    <Sheet
      title={t('trackers.choose')}
      subtitle={t('common.forProfile', { name: profile.displayName })}
      footer={footer}
      onClose={onClose}
    >
      {CATALOGUE_GROUPS.map((group) => (
        <ListCard key={group} caption={t(`trackers.groups.${group}`)}>
          {listCatalogueKinds(group).map(renderCatalogueRow)}
        </ListCard>
      ))}
      {customTrackers.length > 0 && (
        <ListCard caption={t('trackers.customCaption')}>
          {customTrackers.map((tracker) => (
            <SwitchRow
              key={tracker.id}
              leading={<IconBadge {...getTrackerAppearance(tracker)} />}
              title={tracker.label}
              subtitle={t(`trackers.valueTypes.${tracker.valueType}`)}
              value={tracker.enabled}
              onChange={(enabled) => setEnabled(tracker, enabled)}
            />
          ))}
        </ListCard>
      )}
      <Text variant="small" isCentered>
        {t('trackers.turnOffHint')}
      </Text>
      {isCreating && <CustomTrackerSheet profile={profile} onClose={() => setIsCreating(false)} />}
    </Sheet>
  );
}
