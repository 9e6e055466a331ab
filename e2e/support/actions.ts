import { expect, type Locator, type Page } from '@playwright/test';

import { API_URL } from './environment';

/** Screens below the top of the stack stay in the document, so text is matched only if visible. */
export function getText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page, name).last().click();
}

export function fillField(page: Page, label: string | RegExp, text: string): Promise<void> {
  return page.getByRole('textbox', { name: label, exact: true }).last().fill(text);
}

export function openTab(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

export async function openMenuItem(page: Page, name: string): Promise<void> {
  await openTab(page, 'More');
  await pressButton(page, name);
}

/** Sets the date or time behind the picker button whose label starts with `label`. */
export async function pickDateOrTime(page: Page, label: string, value: string): Promise<void> {
  await pressButton(page, new RegExp(`^${label}:`));
  await page.locator('input[type=date], input[type=time]').fill(value);
  await pressButton(page, 'Done');
}

export async function readEmailedCode(email: string): Promise<string> {
  const response = await fetch(`${API_URL}/dev/mail?recipient=${encodeURIComponent(email)}`);
  return /\d{6}/.exec(await response.json())?.[0] ?? '';
}

export async function enterEmailedCode(
  page: Page,
  email: string,
  submitLabel = 'Sign in',
): Promise<void> {
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  await fillField(page, 'Code', await readEmailedCode(email));
  await pressButton(page, submitLabel);
}

export async function signIn(page: Page, email: string): Promise<void> {
  await pressButton(page, 'Continue with email');
  await fillField(page, 'Email address', email);
  await pressButton(page, 'Send code');
  await enterEmailedCode(page, email);
}

export async function readPhraseWords(page: Page): Promise<string[]> {
  await expect(page.getByRole('listitem')).toHaveCount(24);
  const items = await page.getByRole('listitem').allTextContents();
  return items.map((item) => item.replace(/\d/g, ''));
}

/** Fills the three confirmation fields from `words`. */
export async function fillChallengeWords(page: Page, words: string[]): Promise<void> {
  const fields = page.getByRole('textbox', { name: /^Word \d+$/ });
  await expect(fields).toHaveCount(3);
  for (const field of await fields.all()) {
    const wordNumber = Number((await field.getAttribute('aria-label'))?.replace(/\D/g, ''));
    await field.fill(words[wordNumber - 1] ?? '');
  }
}
