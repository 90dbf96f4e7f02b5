import { useState } from 'react';
import { useToday } from './current-time';

/** A date that the user has moved to. It is forgotten overnight, so each morning starts at today. */
export function useBrowsedDate() {
  const today = useToday();
  const [browsed, setBrowsed] = useState<{ to: string; on: string }>();

  const date = browsed?.on === today ? browsed.to : undefined;

  return [date, (to: string) => setBrowsed({ to, on: today })] as const;
}
