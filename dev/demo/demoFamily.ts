import type { Profile } from '@/domain/profiles';
import type { LocalDate } from '@/domain/time';

import type { HeadlessPhone } from '../headlessPhone';

/** What each feature's demo seeder receives. Everyone in the demo data is fictional. */
export interface DemoFamily {
  phone: HeadlessPhone;
  parent: Profile;
  patient: Profile;
  today: LocalDate;
}

/** Returns a repeatable generator of numbers from 0 up to 1 (Park-Miller). */
export function createRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}
