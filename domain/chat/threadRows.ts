import { MINUTE_MS, toLocalDateTime, type LocalDate, type LocalTime } from '../time';
import type { Message } from './conversations';

const MAX_GROUP_GAP_MS = 5 * MINUTE_MS;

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
  { timeZone, firstUnreadId }: { timeZone: string; firstUnreadId: string | null },
): ThreadRow[] {
  let latestDate = '';
  return messages.map((message, index) => {
    const { date, time } = toLocalDateTime(message.sentAt, timeZone);
    // An unsent message stays last, however old, so a date may be earlier than the one above it.
    const startsDay = date > latestDate;
    if (startsDay) latestDate = date;
    const isFirstUnread = message.id === firstUnreadId;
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
