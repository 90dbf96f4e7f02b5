import type { Occasion } from './occasions';

interface Wording {
  title: string;
  /** Its author or its book. Without one, it is credited as traditional. */
  source?: string;
  stanzas: string[];
}

export interface BookPrayer {
  /** Stars refer to it, so it never changes. */
  id: string;
  artworkId: string;
  occasions: Occasion[];
  /** What else people search for it by, in any language. */
  otherNames?: string[];
  en: Wording;
  es: Wording;
  la?: Wording;
}
