import { DEMO_LOGIN } from '@/dev/demo/demoLogin';

import { openTab, pressButton } from '../support/actions';
import { test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

test('the main screens in landscape', async ({ openPhone }) => {
  const viewport = { width: 844, height: 390 };
  const page = await openPhone({ login: DEMO_LOGIN }, { profileName: 'Maya', viewport });
  await captureScreen(page, 'landscape-01-home');
  await openTab(page, /^Community/);
  await captureScreen(page, 'landscape-02-wall');
  await openTab(page, 'Medications');
  await pressButton(page, 'Add medicine');
  await captureScreen(page, 'landscape-03-add-medicine');
  await pressButton(page, 'Close');
  await openTab(page, 'Trackers');
  await pressButton(page, 'Fatigue history');
  await captureScreen(page, 'landscape-04-history');
  await pressButton(page, 'Log an entry');
  await captureScreen(page, 'landscape-05-log');
});
