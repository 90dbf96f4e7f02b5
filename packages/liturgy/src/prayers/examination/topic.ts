import type { Language } from '../../vocabulary';

/** Each sin is in the first person, so that it can be said to the priest as it stands. */
export type Topic = Record<Language, { rubric: string; title: string; sins: string[] }>;
