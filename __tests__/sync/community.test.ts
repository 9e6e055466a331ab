import { drawLandscape, LANDSCAPES } from '@/dev/demo/pictures';
import { HeadlessMember } from '@/dev/headlessMember';
import { generateLogin } from '@/dev/headlessPhone';
import { profileKind, type ProfileData, type ProfileDetails } from '@/domain/profiles';
import { MAX_QUEUED_POST_COUNT } from '@/services/community/postQueue';
import { buildDeletion, buildUpdate } from '@/storage/recordStore';

import { openPhone, runSql, waitUntil, type TestPhone } from '../support/liveServer';

type Member = HeadlessMember<TestPhone>;

const PICTURE = drawLandscape(LANDSCAPES.meadow);

async function createMember(details: Partial<ProfileDetails> = {}, login = generateLogin()) {
  const phone = await openPhone(login);
  const member = await HeadlessMember.join(
    phone,
    await phone.addProfile({ displayName: 'Maya', role: 'parent', ...details }),
  );
  await waitUntil(() => phone.account.connection.socket.connected);
  return member;
}

const listQueue = ({ phone }: Member) => phone.account.postQueue.posts.getValue();
const countPosts = ({ id }: Member) =>
  runSql(`SELECT count(*) FROM posts WHERE author_id = '${id}'`);
const readPublished = ({ id }: Member, columns: string) =>
  runSql(`SELECT ${columns} FROM public_profiles WHERE id = '${id}'`);
const isPostRequest = ({ method, path }: { method: string; path: string }) =>
  method === 'POST' && path.startsWith('/posts');

function editProfile(phone: TestPhone, { profile }: Member, changes: Partial<ProfileData>) {
  return phone.account.records.commitWrites([buildUpdate(profileKind, profile, changes)]);
}

async function enqueueUntilFailed(member: Member) {
  member.phone.proxy.beforeResponse = (request) => (isPostRequest(request) ? 'drop' : undefined);
  const id = await member.enqueuePost('Hello');
  await waitUntil(() => listQueue(member)[0]?.failureCode === 'unreachable');
  return id;
}

describe('membership', () => {
  test('is known after a restart without a connection', async () => {
    const { phone, profile, id } = await createMember();
    phone.setOnline(false);

    await phone.restartApp();

    expect(phone.account.membership.state.getValue()?.memberIds).toEqual({ [profile.id]: id });
  });

  test('ends on a second phone when the first one leaves', async () => {
    const login = generateLogin();
    const { phone, profile } = await createMember({}, login);
    const { state } = (await openPhone(login)).account.membership;
    await waitUntil(() => state.getValue()?.memberIds[profile.id] !== undefined);

    await phone.account.membership.leaveCommunity(profile.id);

    await waitUntil(() => state.getValue()?.memberIds[profile.id] === undefined);
    expect(state.getValue()?.memberIds).toEqual({});
  });

  test('ends when its profile is deleted', async () => {
    const { phone, profile } = await createMember();
    const { state } = phone.account.membership;

    await phone.account.records.commitWrites([buildDeletion(profileKind, profile)]);

    await waitUntil(() => state.getValue()?.memberIds[profile.id] === undefined);
    expect(state.getValue()?.memberIds).toEqual({});
  });

  test('publishes an edit made offline, after a restart', async () => {
    const member = await createMember();
    member.phone.setOnline(false);
    await editProfile(member.phone, member, {
      displayName: 'Kim',
      role: 'caregiver',
      avatarColor: 'teal',
      nearbyOptIn: true,
      postcodeRegion: 'post:DE:20',
    });
    await member.phone.restartApp();

    member.phone.setOnline(true);

    await waitUntil(() => readPublished(member, 'display_name') !== 'Maya');
    expect(readPublished(member, 'display_name, role, avatar_color, regions')).toBe(
      'Kim|caregiver|teal|{post:DE:20}',
    );
  });

  test('removes the regions from the server after an opt-out', async () => {
    const member = await createMember({ nearbyOptIn: true, postcodeRegion: 'post:DE:20' });

    await editProfile(member.phone, member, { nearbyOptIn: false });

    await waitUntil(() => readPublished(member, 'regions') !== '{post:DE:20}');
    expect(readPublished(member, 'regions')).toBe('{}');
  });

  test('keeps the later edit when a phone with an earlier one reconnects', async () => {
    const login = generateLogin();
    const member = await createMember({}, login);
    const offlinePhone = await openPhone(login);
    offlinePhone.setOnline(false);
    await editProfile(offlinePhone, member, { displayName: 'Earlier' });
    member.phone.adapters.clock.setTime(new Date(Date.now() + 1000).toISOString());
    await editProfile(member.phone, member, { displayName: 'Later' });
    await member.phone.account.membership.refresh();

    offlinePhone.setOnline(true);
    await offlinePhone.account.membership.refresh();

    expect(readPublished(member, 'display_name')).toBe('Later');
  });

  test('never sends the birth year', async () => {
    const { phone } = await createMember({ role: 'patient', birthYear: 2018 });

    const request = phone.proxy.requests.find(
      ({ method, path }) => method === 'POST' && path === '/memberships',
    );

    expect(JSON.parse(request!.body)).not.toHaveProperty('birthYear');
  });
});

describe('the post queue', () => {
  test('uses no attempt while offline', async () => {
    const member = await createMember();
    member.phone.setOnline(false);

    await member.enqueuePost('Hello');
    await member.phone.account.postQueue.flush();

    expect(listQueue(member)).toMatchObject([{ attemptCount: 0, failureCode: null }]);
  });

  test('uses no attempt when the connection ends during a request', async () => {
    const member = await createMember();
    member.phone.proxy.beforeResponse = (request) => {
      if (isPostRequest(request)) member.phone.setOnline(false);
    };

    await member.enqueuePost('Hello');
    await member.phone.account.postQueue.flush();

    expect(listQueue(member)).toMatchObject([{ attemptCount: 0, failureCode: null }]);
  });

  test('sends a post with its photo after a restart', async () => {
    const member = await createMember();
    const { phone } = member;
    phone.setOnline(false);
    const photoNames = [phone.adapters.photos.addPhoto(PICTURE)];
    const id = await member.enqueuePost('Hello', { photoNames });
    await phone.restartApp();

    phone.setOnline(true);
    await phone.account.postQueue.flush();

    expect(await member.wall.fetchPost(id)).toMatchObject({ images: [{ width: 720 }] });
    expect(await phone.adapters.photos.listPhotoNames()).toEqual([]);
  });

  test('keeps the order of posts written offline', async () => {
    const member = await createMember();
    member.phone.setOnline(false);
    for (const text of ['1', '2', '3']) await member.enqueuePost(text);

    member.phone.setOnline(true);
    await member.phone.account.postQueue.flush();

    const { posts } = await member.phone.account.api.sendRequest((client) =>
      client.GET('/account/posts'),
    );
    expect(posts.map(({ text }) => text)).toEqual(['1', '2', '3']);
  });

  test('fails a post after three attempts', async () => {
    const member = await createMember();

    await enqueueUntilFailed(member);

    expect(member.phone.proxy.requests.filter(isPostRequest)).toHaveLength(3);
  });

  test('stores one post when a retry follows three lost responses', async () => {
    const member = await createMember();
    const id = await enqueueUntilFailed(member);
    member.phone.proxy.beforeResponse = () => undefined;

    await member.phone.account.postQueue.retryPost(id);
    await member.phone.account.postQueue.flush();

    expect([listQueue(member), countPosts(member)]).toEqual([[], '1']);
  });

  test('keeps a refused post, and sends the next one', async () => {
    const member = await createMember();
    const photoNames = [member.phone.adapters.photos.addPhoto(new Uint8Array(100))];

    await member.enqueuePost('Refused', { photoNames });
    await member.publishPost('Accepted');

    expect(listQueue(member)).toMatchObject([{ text: 'Refused', failureCode: 'invalid_image' }]);
  });

  test('refuses a post when it is full', async () => {
    const member = await createMember();
    member.phone.setOnline(false);
    for (let index = 0; index < MAX_QUEUED_POST_COUNT; index++) await member.enqueuePost('Hello');

    await expect(member.enqueuePost('One more')).rejects.toMatchObject({ code: 'post_queue_full' });
  });

  test('drops the posts of a deleted profile', async () => {
    const member = await createMember();
    const { phone, profile } = member;
    phone.setOnline(false);
    await member.enqueuePost('Hello');

    await phone.account.records.commitWrites([buildDeletion(profileKind, profile)]);

    await waitUntil(() => listQueue(member).length === 0);
    expect(countPosts(member)).toBe('0');
  });

  test('is erased with its photos at sign-out', async () => {
    const member = await createMember();
    const { adapters, session } = member.phone;
    member.phone.setOnline(false);
    await member.enqueuePost('Hello', { photoNames: [adapters.photos.addPhoto(PICTURE)] });

    await session.signOut();

    expect(await adapters.keyValueStorage.getAllKeys()).toEqual([]);
    expect(await adapters.photos.listPhotoNames()).toEqual([]);
  });

  test('removes only the photos that no queued post uses', async () => {
    const member = await createMember();
    const { photos } = member.phone.adapters;
    member.phone.setOnline(false);
    const photoNames = [photos.addPhoto(PICTURE)];
    await member.enqueuePost('Hello', { photoNames });
    photos.addPhoto(PICTURE);

    await member.phone.account.postQueue.removeUnusedPhotos();

    expect(await photos.listPhotoNames()).toEqual(photoNames);
  });
});
