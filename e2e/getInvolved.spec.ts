import type { Page } from '@playwright/test';

import { fillField, getText, openMenuItem, pressButton } from './support/actions';
import { expect } from './support/fixtures';
import {
  followLink,
  generateMarker,
  getCard,
  publishInvitation,
  test,
} from './support/staffConsole';

async function writeFeedback(page: Page, text: string): Promise<void> {
  await openMenuItem(page, 'Get Involved');
  await pressButton(page, 'Write feedback');
  await page.getByRole('radio', { name: 'Ease of use' }).click();
  await fillField(page, 'Your feedback', text);
}

test('feedback arrives in the console as typed, and its sender sees it handled', async ({
  family,
  openPhone,
  openConsole,
}) => {
  const text = `<img src=x> ${generateMarker()}`;
  const page = await openPhone(family, { profileName: 'Maya' });
  await writeFeedback(page, text);
  await expect(getText(page, 'Our staff will read this')).toBeVisible();
  await pressButton(page, 'Send feedback');
  await expect(getText(page, 'Sent')).toBeVisible();

  const editor = await openConsole('editor');
  await followLink(editor, 'Feedback');
  await expect(getCard(editor, text).getByRole('heading')).toHaveText('Ease of use');
  await getCard(editor, text).getByRole('button', { name: 'Mark as handled' }).click();
  await expect(getCard(editor, text)).toBeHidden();

  await pressButton(page, 'Back');
  await openMenuItem(page, 'Get Involved');
  await expect(getText(page, 'Read by our team')).toBeVisible();
});

test('feedback that could not be sent stays in the form', async ({ family, openPhone }) => {
  const page = await openPhone(family, { profileName: 'Maya' });
  await writeFeedback(page, 'Larger buttons, please');
  await page.context().setOffline(true);

  await pressButton(page, 'Send feedback');

  await expect(page.getByRole('alert')).toContainText('We could not reach Alongside');
  await expect(page.getByRole('textbox')).toHaveValue('Larger buttons, please');
});

test('an invitation reaches only the member who opted in', async ({
  createFamily,
  openPhone,
  openConsole,
}) => {
  const title = `Survey ${generateMarker()}`;
  await publishInvitation(await openConsole('editor'), title);
  const optedIn = await openPhone(await createFamily(), { profileName: 'Maya' });
  const other = await openPhone(await createFamily(), { profileName: 'Maya' });

  await openMenuItem(optedIn, 'Get Involved');
  await optedIn.getByRole('switch', { name: /^Invite me to surveys/ }).click();
  await expect(optedIn.getByRole('link', { name: `Open survey: ${title}` })).toBeVisible();

  await openMenuItem(other, 'Get Involved');
  await expect(other.getByRole('switch', { name: /^Invite me to surveys/ })).not.toBeChecked();
  await expect(getText(other, title)).toBeHidden();
});

test('Clinic describes the plans and has no inputs', async ({ family, openPhone }) => {
  const page = await openPhone(family, { profileName: 'Maya' });

  await openMenuItem(page, 'Clinic');

  await expect(getText(page, 'Coming soon')).toBeVisible();
  await expect(getText(page, 'Appointment planning')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await expect(page.getByRole('button')).toHaveAccessibleName('Back');
});
