import { useMemo, useReducer, type PropsWithChildren, type ReactNode } from 'react';

import { listSubjectProfiles, type Profile } from '@/domain/profiles';
import { ACTIVE_PROFILE_ID } from '@/services/profiles';
import { writeSetting } from '@/storage/settings';

import { createRequiredContext } from './createRequiredContext';
import { useAccount } from './SessionContext';

interface ProfilesValue {
  profiles: Profile[];
  activeProfile: Profile | null;
  selectProfile(profileId: string): void;
}

interface ActiveProfileValue {
  /** Who is using the app. */
  activeProfile: Profile;
  /** Whose health data the active profile sees. */
  subjects: Profile[];
  /** The one of `subjects` that the Trackers and Medications tabs show. */
  subject: Profile;
  selectSubject(profileId: string): void;
}

interface Selection {
  activeProfileId: string | null;
  subjectId: string | null;
}

type SelectionAction = { type: 'selectProfile' | 'selectSubject'; profileId: string };

const [ProfilesContext, useProfiles] = createRequiredContext<ProfilesValue>('ProfilesContext');
/** Provided to the routes under `app/(account)/(profile)`. */
const [ActiveProfileContext, useActiveProfile] =
  createRequiredContext<ActiveProfileValue>('ActiveProfileContext');
export { useActiveProfile, useProfiles };

function reduceSelection(selection: Selection, { type, profileId }: SelectionAction): Selection {
  return type === 'selectProfile'
    ? { activeProfileId: profileId, subjectId: null }
    : { ...selection, subjectId: profileId };
}

type Props = PropsWithChildren<{ profiles: Profile[]; initialProfileId: string | null }>;

export function ProfilesProvider({ profiles, initialProfileId, children }: Props): ReactNode {
  const { database } = useAccount();
  const [{ activeProfileId, subjectId }, dispatch] = useReducer(reduceSelection, {
    activeProfileId: initialProfileId,
    subjectId: null,
  });
  const activeProfile = profiles.find((profile) => profile.id === activeProfileId) ?? null;

  const profilesValue = useMemo<ProfilesValue>(
    () => ({
      profiles,
      activeProfile,
      selectProfile(profileId) {
        // Stored first, so that a restart opens the profile on screen. A full disk still switches.
        const showProfile = (): void => dispatch({ type: 'selectProfile', profileId });
        writeSetting(database, ACTIVE_PROFILE_ID, profileId).then(showProfile, showProfile);
      },
    }),
    [profiles, activeProfile, database],
  );

  const activeValue = useMemo<ActiveProfileValue | null>(() => {
    if (!activeProfile) return null;
    const subjects = listSubjectProfiles(activeProfile, profiles);
    return {
      activeProfile,
      subjects,
      subject: subjects.find((profile) => profile.id === subjectId) ?? subjects[0] ?? activeProfile,
      selectSubject: (profileId) => dispatch({ type: 'selectSubject', profileId }),
    };
  }, [profiles, activeProfile, subjectId]);

  return (
    <ProfilesContext value={profilesValue}>
      <ActiveProfileContext value={activeValue}>{children}</ActiveProfileContext>
    </ProfilesContext>
  );
}
