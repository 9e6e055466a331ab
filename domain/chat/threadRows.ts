import { LRUCache } from 'lru-cache';

import {
  MINUTE_MS,
  toLocalDateTime,
  type LocalDate,
  type LocalDateTime,
  type LocalTime,
} from '../time';
import type { Message } from './conversations';

const MAX_GROUP_GAP_MS = 5 * MINUTE_MS;

// A thread is rebuilt at each change, and Intl is slow on a phone.
const wallClockTimes = new LRUCache<string, LocalDateTime>({ max: 5000 });

function getWallClockTime(instant: number, timeZone: string): LocalDateTime {
  const cacheKey = `${timeZone}/${instant}`;
  const wallClockTime = wallClockTimes.get(cacheKey) ?? toLocalDateTime(instant, timeZone);
  wallClockTimes.set(cacheKey, wallClockTime);
  return wallClockTime;
}

/** The span of `sentAt` values that was unread when a thread was opened. */
export interface UnreadSpan {
  after: number;
  upTo: number;
}

export function getLatestIncomingTime(messages: readonly Message[]): number {
  return messages.filter((message) => !message.isOwn).at(-1)?.sentAt ?? 0;
}

export interface ThreadRow {
  message: Message;
  time: LocalTime;
  /** Set on the first message of each day. */
  separatorDate: LocalDate | null;
  isFirstUnread: boolean;
  /** Whether the row above is from the same sender, shortly before, with no separator between. */
  continuesGroup: boolean;
}

/** `messages` and the result are oldest first. */
export function buildThreadRows(
  messages: readonly Message[],
  { timeZone, unreadSpan }: { timeZone: string; unreadSpan: UnreadSpan },
): ThreadRow[] {
  const firstUnread = messages.find(
    ({ isOwn, sentAt }) => !isOwn && sentAt > unreadSpan.after && sentAt <= unreadSpan.upTo,
  );
  let latestDate = '';
  return messages.map((message, index) => {
    const { date, time } = getWallClockTime(message.sentAt, timeZone);
    // An unsent message stays last, however old, so a date may be earlier than the one above it.
    const startsDay = date > latestDate;
    if (startsDay) latestDate = date;
    const isFirstUnread = message === firstUnread;
    const previous = messages[index - 1];
    const followsClosely =
      previous?.isOwn === message.isOwn && message.sentAt - previous.sentAt <= MAX_GROUP_GAP_MS;
    return {
      message,
      time,
      separatorDate: startsDay ? date : null,
      isFirstUnread,
      continuesGroup: followsClosely && !startsDay && !isFirstUnread,
    };
  });
}
