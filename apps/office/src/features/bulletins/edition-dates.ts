import { useState } from 'react';
import { useGrant } from '../../data/use-grant';

export function useParishToday(): string {
  const timeZone = useGrant().parish.timezone;
  const [now] = useState(() => new Date());

  // Canada writes dates as the API does.
  return now.toLocaleDateString('en-CA', { timeZone });
}

export function fullDate(date: string): string {
  return new Date(date).toLocaleDateString('en-US', { dateStyle: 'full', timeZone: 'UTC' });
}
