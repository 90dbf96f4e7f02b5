import { useEffect, useState } from 'react';

const typingPauseMs = 200;

/** The text as it stood at the last pause in typing, trimmed. */
export function useDebouncedText(typed: string) {
  const [text, setText] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setText(typed.trim()), typingPauseMs);

    return () => clearTimeout(timer);
  }, [typed]);

  return text;
}
