import { toLocalDateTime } from '@/domain/time';
import { listProfiles } from '@/services/profiles';

import { HeadlessPhone, type Login } from '../headlessPhone';
import { seedCare } from './care';
import { seedChats } from './chat';
import { seedCommunity } from './community';
import type { DemoFamily } from './demoFamily';
import { seedMedications } from './medications';
import { seedTrackers } from './trackers';

const SEEDERS: ((family: DemoFamily) => Promise<void>)[] = [
  seedTrackers,
  seedMedications,
  seedCare,
  seedCommunity,
  seedChats,
];

/** Fills the account of `login` through the app's own services, unless it has profiles. */
export async function seedDemo(apiUrl: string, login: Login, timeZone: string): Promise<void> {
  const phone = new HeadlessPhone(apiUrl, timeZone);
  try {
    await phone.signIn(login);
    if ((await listProfiles(phone.account.records)).length > 0) return;
    const today = toLocalDateTime(Date.now(), timeZone).date;
    const birthYear = Number(today.slice(0, 4)) - 9;
    const parent = await phone.addProfile({
      displayName: 'Maya',
      role: 'parent',
      avatarColor: 'purple',
    });
    const patient = await phone.addProfile({ displayName: 'Noah', birthYear });
    for (const seedFeature of SEEDERS) await seedFeature({ phone, parent, patient, today });
    await phone.synchronize();
  } finally {
    await phone.dispose();
  }
}
