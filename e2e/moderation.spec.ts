import { expect, type Family } from './support/fixtures';
import {
  followLink,
  generateMarker,
  getCard,
  joinAsParent,
  publishPost,
  reportPost,
  test,
} from './support/staffConsole';

async function listWallTexts({ phone, parent }: Family): Promise<string[]> {
  const params = { query: { profileId: parent.id } };
  const { posts } = await phone.account.api.sendRequest((client) =>
    client.GET('/posts', { params }),
  );
  return posts.map((post) => post.text);
}

test('a moderator restores one reported post and hides another', async ({
  createFamily,
  openConsole,
}) => {
  const [author, reader] = [await createFamily(), await createFamily()];
  const reporters = [await createFamily(), await createFamily(), await createFamily()];
  await Promise.all([author, reader, ...reporters].map(joinAsParent));
  const [fairText, spamText] = [`Fair ${generateMarker()}`, `<b>Spam</b> ${generateMarker()}`];
  for (const text of [fairText, spamText]) {
    const postId = await publishPost(author, text);
    for (const reporter of reporters) await reportPost(reporter, postId);
  }
  expect(await listWallTexts(reader)).not.toContain(fairText);
  const moderator = await openConsole('moderator');

  await getCard(moderator, fairText).getByRole('button', { name: 'Restore' }).click();
  await expect(moderator.getByRole('status')).toHaveText('Restored to the wall');
  await getCard(moderator, spamText).getByRole('button', { name: 'Hide' }).click();
  await expect(moderator.getByRole('status')).toHaveText('Hidden from the wall');

  const wallTexts = await listWallTexts(reader);
  expect(wallTexts).toContain(fairText);
  expect(wallTexts).not.toContain(spamText);
  await followLink(moderator, 'Hidden posts');
  await expect(getCard(moderator, spamText)).toBeVisible();
});

test('the console loads within its Content-Security-Policy', async ({ openConsole }) => {
  const moderator = await openConsole('moderator');
  const errors: string[] = [];
  moderator.on('console', (message) => errors.push(message.text()));

  await moderator.reload({ waitUntil: 'networkidle' });

  await expect(moderator.getByRole('navigation')).toHaveCSS('display', 'flex');
  expect(errors).toEqual([]);
});
