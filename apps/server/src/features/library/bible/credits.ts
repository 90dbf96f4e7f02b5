import type { Translation } from '@parish/contract';
import type { Language } from '@parish/liturgy/vocabulary';

/** eBible.org gives its Bibles away, and asks only that an altered text not carry their names. */
export const bibleCredits: Record<Language, Translation> = {
  en: {
    name: 'Public-domain Bible',
    notice: 'Adapted from a public-domain translation by eBible.org.',
    readAtMass: false,
  },
  es: {
    name: 'Biblia de dominio público',
    notice: 'Adaptada de una traducción de dominio público de eBible.org.',
    readAtMass: false,
  },
};
