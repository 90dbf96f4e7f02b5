import type { Language } from '../../vocabulary';

interface Wording {
  title: string;
  about: string;
  /** Closes each day's prayer. */
  invocation: string;
  /** A line to pray on each of the nine days. */
  days: string[];
}

export interface Novena extends Record<Language, Wording> {
  /** Saved progress refers to it, so it never changes. A prayer with the same id leads here. */
  id: string;
  artworkId: string;
  /** When it customarily begins. */
  start: { monthAndDay: string } | { daysFromEaster: number };
  /** The book's prayers that are said every day. */
  prayerIds: string[];
}
