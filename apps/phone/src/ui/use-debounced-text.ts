import { useEffect, useState } from 'react';

const debounceMs = 200;

/** The text as it was at the last pause in typing, trimmed. */
export function useDebouncedText(typed: string) {
  const [text, setText] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setText(typed.trim()), debounceMs);

    return () => clearTimeout(timer);
  }, [typed]);

  return text;
}
