import { saveCardDetails, saveContact, saveSickDayPlan } from '@/services/emergency/cardRecords';
import { addQuestion } from '@/services/visitReport/questions';

import type { DemoFamily } from './demoFamily';

// The phone numbers are from the UK's range for fiction.
const CONTACTS = [
  { name: 'Maya Lindqvist', relationship: 'Mother', phoneNumber: '+44 7700 900461' },
  { name: 'Tom Lindqvist', relationship: 'Father', phoneNumber: '+44 7700 900218' },
  {
    name: 'Neuromuscular team',
    relationship: 'Dr Okafor, 24 hours',
    phoneNumber: '+44 20 7946 0132',
  },
];

const PLAN = [
  '1. If Noah is sick after his steroid, ring the neuromuscular team and tell them when he took it.',
  '2. The emergency injection and Dr Okafor’s letter are in the red pouch on his school bag.',
  '3. If he keeps vomiting or is hard to wake, call an ambulance and show this card.',
].join('\n');

const QUESTIONS = [
  'Noah is more tired on school days. Would a lightweight wheelchair for trips help?',
  'When is the next bone density scan due?',
  'His night splints rub on the left heel. Can they be refitted?',
];

export async function seedCare({ phone, patient, today }: DemoFamily): Promise<void> {
  const { account } = phone;
  await saveCardDetails(account, patient.id, {
    fullName: 'Noah Lindqvist',
    otherConditions: '',
    steroids: { answer: 'current', stopDate: null, confirmedDate: today },
    allergies: 'Penicillin (rash)',
    hasNoKnownAllergies: false,
    mobility: 'Walks short distances. Do not lift him under the arms.',
    ventilation: '',
  });
  await saveSickDayPlan(account, patient.id, PLAN);
  for (const contact of CONTACTS) await saveContact(account, patient.id, contact);
  for (const text of QUESTIONS) await addQuestion(account, patient.id, text);
}
