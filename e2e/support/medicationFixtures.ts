import type { Page } from '@playwright/test';

import {
  addTestMedication,
  buildRegimen,
  editSchedule,
  markToday,
  setBerlinTime,
} from '@/__tests__/support/medications';
import { HeadlessPhone } from '@/dev/headlessPhone';
import type { MedicationHistory } from '@/domain/medications/history';
import { saveSupplyCount } from '@/services/supply';

import { API_URL } from './environment';
import { test as base, type Family } from './fixtures';
import { toIsoText } from './medications';
import { allowNotifications } from './notifications';

export const MORNING_DOSE = 'Deflazacort at 08:00 for Noah';

interface Fixtures {
  /** Opens Maya's Home at a Berlin time. */
  openAt(berlinTime: string): Promise<Page>;
  /** As openAt, and waits until reminders are set. It needs a scheduled medicine. */
  openWithReminders(berlinTime: string): Promise<Page>;
}

/** The family's phone starts on Sunday 14 March 2027 at 07:00. */
export const test = base.extend<Fixtures>({
  async family({ family }, provide) {
    setBerlinTime('2027-03-14 07:00', family.phone);
    await provide(family);
  },
  async openAt({ family, openPhone }, provide) {
    await provide((time) => openPhone(family, { profileName: 'Maya', time: toIsoText(time) }));
  },
  async openWithReminders({ openAt }, provide) {
    await provide(async (time) => {
      const page = await openAt(time);
      await allowNotifications(page);
      return page;
    });
  },
});

/** Adds Deflazacort at 08:00 daily, and marks the dose of the 14th as taken. */
export async function addTakenSteroid({ phone, patient }: Family) {
  const history = await addTestMedication(phone, patient);
  await markToday(phone, patient);
  return history;
}

/** Counts 10 tablets of 6 mg: four doses of 15 mg. */
export function addLowSupply({ phone, patient }: Family, { medication }: MedicationHistory) {
  const count = { quantity: 10, amountPerItem: 6, unit: 'mg' };
  return saveSupplyCount(phone.account, patient, medication, count);
}

/** One phone changes the dose to 20 mg, while an offline one moves it to 10:00. */
export async function addConflictingEdits(
  { phone, patient, login }: Family,
  history: MedicationHistory,
): Promise<void> {
  await phone.synchronize();
  const otherPhone = await new HeadlessPhone(API_URL).signIn(login);
  otherPhone.adapters.clock.setTime(new Date(phone.adapters.clock.getNow()).toISOString());
  otherPhone.account.sync.stop();
  await editSchedule(phone, patient, history, { regimen: buildRegimen({ '08:00': 20 }) });
  await editSchedule(otherPhone, patient, history, { regimen: buildRegimen({ '10:00': 15 }) });
  await otherPhone.restartApp();
  await otherPhone.synchronize();
  await otherPhone.dispose();
}
