import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createNewsCache } from '@/storage/newsCache';

import { createOfflinePhone, renderApp } from '../support/renderApp';

const ARTICLE = {
  id: 'article',
  title: 'Planning a day out',
  summary: 'Ask ahead.',
  category: 'dailyLife',
  publishedAt: '2027-01-05T12:00:00Z',
  revision: 1,
} as const;

async function openCachedArticle(body: string) {
  const { phone } = await createOfflinePhone();
  const cache = createNewsCache(phone.adapters.keyValueStorage);
  await cache.writeList({ articles: [ARTICLE], fetchedAt: Date.now() });
  await cache.writeBody({ id: ARTICLE.id, revision: ARTICLE.revision, body });
  phone.adapters.setConnected(false);
  await renderApp(phone);
  await fireEvent.press(await screen.findByText(ARTICLE.title));
}

test('Home opens a cached article, labelled as offline', async () => {
  await openCachedArticle('## Worth asking\n\n- How wide is the lift?');

  expect(await screen.findByRole('heading', { name: 'Worth asking' })).toBeVisible();
  expect(screen.getByText(/^Reading offline/)).toBeVisible();
});

test('an https link opens once in the browser', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await openCachedArticle('[Guide](https://example.org/guide)');

  await fireEvent.press(await screen.findByRole('link', { name: 'Guide' }));

  expect(openUrl.mock.calls).toEqual([['https://example.org/guide']]);
});

test.each(['<img src=x>', '[Call](tel:112)', '![Photo](http://example.org/photo.png)'])(
  'the reader shows %s as typed',
  async (body) => {
    await openCachedArticle(body);

    expect(await screen.findByText(body)).toBeVisible();
  },
);

test('feedback needs a topic and at most 1,000 characters', async () => {
  await renderApp((await createOfflinePhone()).phone, '/get-involved/feedback');

  await fireEvent.changeText(await screen.findByLabelText('Your feedback'), 'a'.repeat(1001));
  await fireEvent.press(screen.getByRole('button', { name: 'Send feedback' }));

  expect(await screen.findByText('Choose a topic.')).toBeVisible();
  expect(screen.getByText('Use 1,000 characters or fewer.')).toBeVisible();
});
