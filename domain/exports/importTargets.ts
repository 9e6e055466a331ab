import { isSameName, MAX_PROFILE_COUNT, type Profile } from '../profiles';
import type { ExportedProfile } from './exportFile';

export type ImportTarget =
  | { type: 'existing'; profileId: string }
  /** `profileId` is chosen in advance, so that a repeated attempt creates no second profile. */
  | { type: 'new'; profileId: string }
  | { type: 'skip' };

export interface ImportChoice {
  source: ExportedProfile;
  target: ImportTarget;
}

type ProfileSummary = Pick<Profile, 'id' | 'displayName'>;

function isTargeted(choices: readonly ImportChoice[], profileId: string): boolean {
  return choices.some(({ target }) => target.type !== 'skip' && target.profileId === profileId);
}

/** Returns the profiles that none of `otherChoices` uses: two people's data must not be mixed. */
export function listFreeProfiles<Item extends ProfileSummary>(
  profiles: readonly Item[],
  otherChoices: readonly ImportChoice[],
): Item[] {
  return profiles.filter(({ id }) => !isTargeted(otherChoices, id));
}

export function hasRoomForProfile(
  profiles: readonly ProfileSummary[],
  otherChoices: readonly ImportChoice[],
): boolean {
  const usedCount = otherChoices.filter(({ target }) => target.type !== 'skip').length;
  return usedCount + listFreeProfiles(profiles, otherChoices).length < MAX_PROFILE_COUNT;
}

/** Prefers the same profile, then one of the same name, then a new one while there is room. */
export function suggestChoices(
  sources: readonly ExportedProfile[],
  profiles: readonly ProfileSummary[],
  generateId: () => string,
): ImportChoice[] {
  const choices: ImportChoice[] = [];
  const unclaimed = profiles.filter(({ id }) => !sources.some((source) => source.id === id));
  for (const source of sources) {
    const match =
      profiles.find(({ id }) => id === source.id) ??
      listFreeProfiles(unclaimed, choices).find(({ displayName }) =>
        isSameName(displayName, source.displayName),
      );
    let target: ImportTarget = { type: 'skip' };
    if (match) target = { type: 'existing', profileId: match.id };
    else if (hasRoomForProfile(profiles, choices))
      target = { type: 'new', profileId: generateId() };
    choices.push({ source, target });
  }
  return choices;
}
