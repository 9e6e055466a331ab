import type { BrowserContext, BrowserContextOptions, Locator, Page } from '@playwright/test';

import type { Schemas } from '@/api/client';
import { generateId } from '@/crypto/random';

import { enterEmailedCode, fillField, pressButton, readEmailedCode } from './actions';
import { API_URL } from './environment';
import { test as base, expect, type Family } from './fixtures';

type StaffRole = 'editor' | 'moderator';

interface Fixtures {
  /** Adds a staff member and signs them in by emailed code, in a desktop browser. */
  openConsole(role: StaffRole, options?: BrowserContextOptions): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  async openConsole({ browser }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async (role, options) => {
      const email = `${generateMarker()}@example.org`;
      await fetch(`${API_URL}/dev/staff/${role}?email=${email}`, { method: 'POST' });
      const viewport = { width: 1280, height: 860 };
      const context = await browser.newContext({ baseURL: API_URL, viewport, ...options });
      contexts.push(context);
      const page = await context.newPage();
      await page.goto('/admin');
      await fillField(page, 'Email address', email);
      await pressButton(page, 'Send code');
      // The code is mailed after the response.
      await expect.poll(() => readEmailedCode(email).catch(() => '')).toMatch(/^\d{6}$/);
      await enterEmailedCode(page, email);
      await expect(page.getByRole('navigation', { name: 'Console' })).toBeVisible();
      return page;
    });
    for (const context of contexts) await context.close();
  },
});

/** Tells a test's content from that of the other tests on the server. */
export function generateMarker(): string {
  return generateId().slice(0, 8);
}

export function followLink(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('link', { name, exact: true }).click();
}

export function getCard(page: Page, text: string): Locator {
  return page.getByRole('article').filter({ hasText: text });
}

export async function publishInvitation(editor: Page, title: string): Promise<void> {
  await editor.goto('/admin/surveys/new');
  await fillField(editor, 'Title', title);
  await fillField(editor, 'Description', 'It takes five minutes.');
  await fillField(editor, 'Link', 'https://example.org/survey');
  await pressButton(editor, 'Publish invitation');
  await expect(editor.getByRole('status')).toHaveText('Invitation published');
}

export function joinAsParent({ phone, parent }: Family): Promise<string> {
  return phone.account.membership.joinCommunity(parent.id);
}

/** Posts as the family's parent, who must have joined, and returns the post's id. */
export async function publishPost(
  { phone, parent }: Family,
  text: string,
  imageIds: string[] = [],
): Promise<string> {
  const body = { id: generateId(), text, isQuestion: false, imageIds };
  const params = { query: { profileId: parent.id } };
  await phone.account.api.sendRequest((client) => client.POST('/posts', { params, body }));
  return body.id;
}

export async function reportPost(
  { phone, parent }: Family,
  id: string,
  body: Schemas['ReportRequest'] = { reason: 'spam', note: '' },
): Promise<void> {
  const params = { path: { id }, query: { profileId: parent.id } };
  await phone.account.api.sendRequest((client) =>
    client.POST('/posts/{id}/report', { params, body }),
  );
}
