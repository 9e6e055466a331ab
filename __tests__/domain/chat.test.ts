import * as fc from 'fast-check';

import { messageTextSchema, type Message } from '@/domain/chat/conversations';
import { listReportableMessages } from '@/domain/chat/reports';
import { buildThreadRows } from '@/domain/chat/threadRows';
import { DAY_MS } from '@/domain/time';

const OPTIONS = { timeZone: 'Europe/Berlin', unreadSpan: { after: 0, upTo: 0 } };

function buildMessage(isoTime: string, overrides: Partial<Message> = {}): Message {
  return {
    id: isoTime,
    clientId: isoTime,
    isOwn: false,
    text: 'Hello',
    sentAt: Date.parse(isoTime),
    state: 'delivered',
    failureCode: null,
    ...overrides,
  };
}

test("a day separator follows midnight in the phone's zone", () => {
  const messages = ['2027-03-14T22:58Z', '2027-03-14T22:59Z', '2027-03-14T23:00Z'].map((time) =>
    buildMessage(time),
  );

  expect(buildThreadRows(messages, OPTIONS).map((row) => row.separatorDate)).toEqual([
    '2027-03-14',
    null,
    '2027-03-15',
  ]);
});

test('no day has two separators, whatever the order of the times', () => {
  const times = fc.array(fc.integer({ min: 0, max: 5 * DAY_MS }));
  const property = fc.property(times, (instants) => {
    const messages = instants.map((instant) => buildMessage(new Date(instant).toISOString()));
    const dates = buildThreadRows(messages, OPTIONS).flatMap((row) => row.separatorDate ?? []);
    expect(dates).toEqual([...new Set(dates)].sort());
  });

  fc.assert(property, { seed: 1 });
});

test('a group ends with another sender or a pause of over 5 minutes', () => {
  const messages = [
    buildMessage('2027-03-15T10:00Z'),
    buildMessage('2027-03-15T10:05Z'),
    buildMessage('2027-03-15T10:11Z'),
    buildMessage('2027-03-15T10:12Z', { isOwn: true }),
  ];

  expect(buildThreadRows(messages, OPTIONS).map((row) => row.continuesGroup)).toEqual([
    false,
    true,
    false,
    false,
  ]);
});

test('the first unread message starts a group', () => {
  const messages = [buildMessage('2027-03-15T10:00Z'), buildMessage('2027-03-15T10:01Z')];
  const unreadSpan = { after: messages[0]!.sentAt, upTo: messages[1]!.sentAt };

  const rows = buildThreadRows(messages, { ...OPTIONS, unreadSpan });

  expect(rows[1]).toMatchObject({ isFirstUnread: true, continuesGroup: false });
});

test('a message that arrives in the open thread gets no unread divider', () => {
  const rows = buildThreadRows([buildMessage('2027-03-15T10:00Z')], OPTIONS);

  expect(rows).toMatchObject([{ isFirstUnread: false }]);
});

test.each([
  ['👩'.repeat(2000), true],
  ['a'.repeat(2001), false],
  [' \n ', false],
])('message text is valid from 1 to 2,000 characters (case %#)', (text, isValid) => {
  expect(messageTextSchema.safeParse(text).success).toBe(isValid);
});

test('unsent and unreadable messages cannot be reported', () => {
  const overrides: Partial<Message>[] = [{ state: 'sending' }, { state: 'failed' }, { text: null }];

  const messages = overrides.map((override) => buildMessage('2027-03-15T10:00Z', override));

  expect(listReportableMessages(messages)).toEqual([]);
});

test.each([
  ['👩'.repeat(2500), '👩'.repeat(2000)],
  ['a\ud800b', 'a\ufffdb'],
])("text from a modified app is made to fit the server's rules (case %#)", (text, expected) => {
  const [message] = listReportableMessages([buildMessage('2027-03-15T10:00Z', { text })]);

  expect(message?.text).toBe(expected);
});
