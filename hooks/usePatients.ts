import { useProfiles } from '@/context/ProfilesContext';
import type { Profile } from '@/domain/profiles';

/** Returns all of the account's patients, the active profile first. */
export function usePatients(): Profile[] {
  const { profiles, activeProfile } = useProfiles();
  return profiles
    .filter(({ role }) => role === 'patient')
    .sort((a, b) => Number(b === activeProfile) - Number(a === activeProfile));
}
