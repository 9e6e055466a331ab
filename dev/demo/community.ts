import { profileKind, type ProfileDetails } from '@/domain/profiles';
import { buildUpdate } from '@/storage/recordStore';

import { HeadlessMember } from '../headlessMember';
import { generateLogin, HeadlessPhone } from '../headlessPhone';
import type { DemoFamily } from './demoFamily';
import { drawLandscape, LANDSCAPES, type Landscape } from './pictures';

const NEARBY = { nearbyOptIn: true, postcodeRegion: 'post:DE:10' };

type Members = Record<'maya' | 'jonas' | 'leo' | 'amira' | 'sofia', HeadlessMember>;

function addPhotos({ phone }: HeadlessMember, ...landscapes: Landscape[]): string[] {
  return landscapes.map((landscape) => phone.adapters.photos.addPhoto(drawLandscape(landscape)));
}

async function writePosts({ maya, jonas, leo, amira, sofia }: Members): Promise<void> {
  const greetingId = await maya.publishPost(
    'Hello everyone. I’m Maya, mum to a nine-year-old who knows every dinosaur by name. It is good to find people who just get it.',
  );
  await sofia.publishPost('Welcome, Maya! We had a dinosaur year too.', { parentId: greetingId });

  const hikeId = await sofia.publishPost('Found a step-free path all the way round the lake.', {
    photoNames: addPhotos(sofia, LANDSCAPES.meadow),
  });
  const matchId = await leo.publishPost(
    'Scored my first goal in powerchair football on Saturday. I’m 22 and only started last spring, so if you have been thinking about trying it: go along to a session.',
  );
  const holidayId = await amira.publishPost(
    'Three days by the sea. The beach wheelchair was free to borrow, and he did not want to give it back.',
    { photoNames: addPhotos(amira, LANDSCAPES.sea, LANDSCAPES.sunset, LANDSCAPES.meadow) },
  );
  const questionId = await jonas.publishPost(
    'Our son changes school after the summer. How did you explain Duchenne to the new class?',
    { isQuestion: true },
  );
  await amira.publishPost(
    'We let him choose what to share. He made five slides, and three were about his cat.',
    { parentId: questionId },
  );
  const adviceId = await leo.publishPost(
    'I liked it best when the teacher knew beforehand and I could answer questions myself.',
    { parentId: questionId },
  );

  await Promise.all([
    ...[jonas, leo, amira].map(({ wall }) => wall.setReaction(greetingId, 'support', true)),
    ...[maya, jonas, amira, sofia].map(({ wall }) => wall.setReaction(matchId, 'support', true)),
    ...[maya, leo, sofia].map(({ wall }) => wall.setReaction(holidayId, 'support', true)),
    ...[maya, sofia].map(({ wall }) => wall.setReaction(questionId, 'same', true)),
    ...[jonas, amira].map(({ wall }) => wall.setReaction(adviceId, 'helpful', true)),
    jonas.wall.setReaction(hikeId, 'helpful', true),
  ]);
}

export async function seedCommunity({ phone, parent }: DemoFamily): Promise<void> {
  const phones: HeadlessPhone[] = [];

  async function createMember(
    details: Pick<ProfileDetails, 'displayName'> & Partial<ProfileDetails>,
  ): Promise<HeadlessMember> {
    const memberPhone = new HeadlessPhone(phone.apiUrl);
    phones.push(memberPhone);
    await memberPhone.signIn(generateLogin());
    return HeadlessMember.join(memberPhone, await memberPhone.addProfile(details));
  }

  try {
    await phone.account.records.commitWrites([buildUpdate(profileKind, parent, NEARBY)]);
    const [maya, jonas, leo, amira, sofia] = await Promise.all([
      HeadlessMember.join(phone, parent),
      createMember({ displayName: 'Jonas', role: 'parent', avatarColor: 'blue', ...NEARBY }),
      createMember({ displayName: 'Leo', role: 'patient', avatarColor: 'teal', ...NEARBY }),
      createMember({ displayName: 'Amira', role: 'parent', avatarColor: 'orange' }),
      createMember({ displayName: 'Sofia', role: 'caregiver', avatarColor: 'red', ...NEARBY }),
    ]);
    await writePosts({ maya, jonas, leo, amira, sofia });
  } finally {
    for (const memberPhone of phones) await memberPhone.dispose();
  }
}
