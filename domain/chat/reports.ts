import { MAX_MESSAGE_LENGTH, type Message } from './conversations';

export const MAX_DISCLOSED_MESSAGE_COUNT = 50;

export type ReportableMessage = Message & { text: string };

/** A sender controls the plaintext, and must not be able to write what the server would refuse. */
function fitText(text: string): string {
  return Array.from(text)
    .slice(0, MAX_MESSAGE_LENGTH)
    .map((character) => (/^[\ud800-\udfff]$/.test(character) ? '\ufffd' : character))
    .join('');
}

/** Returns the readable messages that the server holds. */
export function listReportableMessages(messages: readonly Message[]): ReportableMessage[] {
  return messages.flatMap(({ text, ...message }) =>
    text !== null && (message.state === 'sent' || message.state === 'delivered')
      ? { ...message, text: fitText(text) }
      : [],
  );
}
