import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useProfiles } from '@/context/ProfilesContext';
import { generateId } from '@/crypto/random';
import {
  hasRoomForProfile,
  listFreeProfiles,
  type ImportChoice,
  type ImportTarget,
} from '@/domain/exports/importTargets';
import { doseEventKind, medicationKind } from '@/domain/medications/records';
import { entryKind } from '@/domain/trackers/records';
import { groupBy } from '@/utils/collections';

import { Avatar } from '../../ui/Avatar';
import { Banner } from '../../ui/Banner';
import { ListCard } from '../../ui/Card';
import { IconBadge } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { RadioRow } from '../../ui/RadioRow';
import { Sheet } from '../../ui/Sheet';
import { DuplicateMedicineNotice } from './DuplicateMedicineNotice';

const COUNTED_KINDS = [
  { key: 'entries', kindName: entryKind.name },
  { key: 'medicines', kindName: medicationKind.name },
  { key: 'doses', kindName: doseEventKind.name },
] as const;

interface Props {
  choice: ImportChoice;
  otherChoices: ImportChoice[];
  isDisabled: boolean;
  onChange(target: ImportTarget): void;
}

function TargetSheet(props: Omit<Props, 'isDisabled'> & { onClose(): void }): ReactNode {
  const { choice, otherChoices, onChange, onClose } = props;
  const { t } = useTranslation();
  const { profiles } = useProfiles();
  const { source, target } = choice;
  const hasRoom = hasRoomForProfile(profiles, otherChoices);
  const title = t('dataImport.targetTitle', { name: source.displayName });

  function chooseTarget(chosen: ImportTarget): void {
    onChange(chosen);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        <ListCard>
          {listFreeProfiles(profiles, otherChoices).map((profile) => (
            <RadioRow
              key={profile.id}
              leading={<Avatar profile={profile} />}
              title={profile.displayName}
              subtitle={t(`profiles.roles.${profile.role}`)}
              isSelected={target.type === 'existing' && target.profileId === profile.id}
              onPress={() => chooseTarget({ type: 'existing', profileId: profile.id })}
            />
          ))}
          {hasRoom && (
            <RadioRow
              leading={<IconBadge icon="add" />}
              title={t('dataImport.targets.new')}
              isSelected={target.type === 'new'}
              onPress={() => chooseTarget({ type: 'new', profileId: generateId() })}
            />
          )}
          <RadioRow
            leading={<IconBadge icon="remove" color="orange" />}
            title={t('dataImport.targets.skip')}
            isSelected={target.type === 'skip'}
            onPress={() => chooseTarget({ type: 'skip' })}
          />
        </ListCard>
      </View>
      {!hasRoom && <Banner message={t('errors.profile_limit_reached')} />}
    </Sheet>
  );
}

/** One exported profile: what it holds, and the profile that it goes to. */
export function ImportChoiceCard({ isDisabled, ...props }: Props): ReactNode {
  const { t } = useTranslation();
  const { profiles } = useProfiles();
  const [isChoosing, setIsChoosing] = useState(false);
  const { source, target } = props.choice;
  const recordsByKind = useMemo(() => groupBy(source.records, ({ kind }) => kind), [source]);

  const counts = COUNTED_KINDS.flatMap(({ key, kindName }) => {
    const count = recordsByKind.get(kindName)?.length;
    return count ? [t(`dataImport.counts.${key}`, { count })] : [];
  });
  const targetProfile = profiles.find(
    ({ id }) => target.type === 'existing' && id === target.profileId,
  );
  const targetLabel = t(`dataImport.targets.${target.type}`, { name: targetProfile?.displayName });
  return (
    <>
      <ListCard>
        <ListRow
          leading={<Avatar profile={source} />}
          title={source.displayName}
          subtitle={counts.join(' · ') || t('dataImport.counts.none')}
        />
        <ListRow
          leading={
            <IconBadge
              icon={target.type === 'skip' ? 'remove' : 'return-down-forward'}
              color={target.type === 'skip' ? 'orange' : undefined}
            />
          }
          title={targetLabel}
          subtitle={t('dataImport.change')}
          aria-label={`${source.displayName}: ${targetLabel}`}
          disabled={isDisabled}
          onPress={() => setIsChoosing(true)}
        />
      </ListCard>
      {targetProfile && !isDisabled && recordsByKind.has(medicationKind.name) && (
        <DuplicateMedicineNotice key={targetProfile.id} source={source} profile={targetProfile} />
      )}
      {isChoosing && <TargetSheet {...props} onClose={() => setIsChoosing(false)} />}
    </>
  );
}
