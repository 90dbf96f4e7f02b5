import type { Desk } from '../desk';
import type { Model } from '../model';

/** The random choices for one step. An action uses those that it needs. */
export interface Choices {
  /** The step's place in its history. Titles carry it, so that no two are alike. */
  number: number;
  /** The fortnight to which a history keeps, so that its steps often meet on one date. */
  busyDates: string[];
  /** One of `busyDates`. */
  date: string;
  hour: string;
  weekday: string;
  season: string | null;
  scope: 'following' | 'all';
  ticks: { on: boolean; countsForFeast: boolean }[];
  pick: <Item>(items: Item[]) => Item | undefined;
}

interface Step {
  words: string;
  atDesk: (desk: Desk) => Promise<unknown>;
  inModel: () => void;
}

/** Gives no step where there is nothing to do it to. */
export type Action = (model: Model, choices: Choices) => Step | undefined;
