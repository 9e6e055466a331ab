import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useAccount } from '@/context/SessionContext';
import type { Conversation } from '@/domain/chat/conversations';

const SAVE_DELAY_MS = 500;

/** The composer's text. It is stored encrypted after a pause in typing, and on leaving. */
export function useMessageDraft({ id, draft }: Conversation): [string, (text: string) => void] {
  const { chat } = useAccount();
  const [text, setText] = useState(draft);
  const unsavedText = useRef<string | null>(null);

  const saveDraft = useEffectEvent(() => {
    if (unsavedText.current === null) return;
    // Signing out closes the database first, and erases the draft in any case.
    chat.saveDraft(id, unsavedText.current).catch(() => undefined);
    unsavedText.current = null;
  });

  useEffect(() => {
    const timer = setTimeout(saveDraft, text ? SAVE_DELAY_MS : 0);
    return () => clearTimeout(timer);
  }, [text]);
  useEffect(() => () => saveDraft(), []);

  return [
    text,
    (nextText) => {
      unsavedText.current = nextText;
      setText(nextText);
    },
  ];
}
