import type { Language } from '../../vocabulary';
import type { Meditation } from './meditation';
import { mysteries, type MysterySet } from './mysteries';
import { names } from './names';
import { stations } from './stations';

export const devotions = ['rosary', 'chaplet', 'stations'] as const;
export type Devotion = (typeof devotions)[number];

/** A knot stands for what is said between beads. */
export type Bead = 'cross' | 'large' | 'small' | 'knot';

interface Entry {
  /** A prayer of the prayer book. Without one, the part's meditation is read. */
  prayerId?: string;
  bead: Bead;
  times?: number;
}

/** A decade, a station, or the prayers before or after them. */
export interface Part {
  name: string;
  /** Counts decades and stations from 1. */
  number?: number;
  meditation?: { title: string; text: string; citation?: string };
  artworkId?: string;
  entries: Entry[];
}

export interface Order {
  title: string;
  artworkId: string;
  parts: Part[];
}

const signOfTheCross: Entry = { prayerId: 'sign-of-the-cross', bead: 'cross' };
const theMeditation: Entry = { bead: 'knot' };

const rosaryCovers: Record<MysterySet, string> = {
  joyful: 'art-christmas-adoration-of-the-shepherds',
  luminous: 'art-lent-transfiguration',
  sorrowful: 'art-lent-christ-carrying-the-cross',
  glorious: 'art-ordinary-coronation-of-the-virgin',
};

const paintingsOfMercy = [
  'art-lent-return-of-the-prodigal-son',
  'art-easter-good-shepherd',
  'art-lent-christ-carrying-the-cross',
  'art-triduum-christ-crucified',
  'art-easter-incredulity-of-saint-thomas',
];

/** Only the Rosary depends on the set of mysteries. */
export function orderOf(devotion: Devotion, set: MysterySet, language: Language): Order {
  if (devotion === 'rosary') return rosary(set, language);

  return devotion === 'chaplet' ? chaplet(language) : wayOfTheCross(language);
}

function rosary(set: MysterySet, language: Language): Order {
  const opening: Part = {
    name: names[language].opening,
    artworkId: 'art-ordinary-virgin-and-child-with-a-rosary',
    entries: [
      signOfTheCross,
      { prayerId: 'apostles-creed', bead: 'knot' },
      { prayerId: 'our-father', bead: 'large' },
      { prayerId: 'hail-mary', bead: 'small', times: 3 },
      { prayerId: 'glory-be', bead: 'knot' },
    ],
  };

  const decades = mysteries[set].map((mystery, index): Part => ({
    ...partAbout(mystery, language),
    name: names[language].mystery(set, index),
    number: index + 1,
    entries: [
      theMeditation,
      { prayerId: 'our-father', bead: 'large' },
      { prayerId: 'hail-mary', bead: 'small', times: 10 },
      { prayerId: 'glory-be', bead: 'knot' },
      { prayerId: 'fatima-prayer', bead: 'knot' },
    ],
  }));

  const closing: Part = {
    name: names[language].closing,
    artworkId: 'art-ordinary-virgin-in-prayer',
    entries: [
      { prayerId: 'hail-holy-queen', bead: 'large' },
      { prayerId: 'after-the-rosary', bead: 'knot' },
      signOfTheCross,
    ],
  };

  return {
    title: names[language].mysteries(set),
    artworkId: rosaryCovers[set],
    parts: [opening, ...decades, closing],
  };
}

function chaplet(language: Language): Order {
  const artworkId = 'art-ordinary-sacred-heart-of-jesus';

  const opening: Part = {
    name: names[language].opening,
    artworkId,
    entries: [
      signOfTheCross,
      { prayerId: 'our-father', bead: 'small' },
      { prayerId: 'hail-mary', bead: 'small' },
      { prayerId: 'apostles-creed', bead: 'small' },
    ],
  };

  const decades = paintingsOfMercy.map((painting, index): Part => ({
    name: names[language].decade(index),
    number: index + 1,
    artworkId: painting,
    entries: [
      { prayerId: 'eternal-father', bead: 'large' },
      { prayerId: 'sorrowful-passion', bead: 'small', times: 10 },
    ],
  }));

  const closing: Part = {
    name: names[language].closing,
    artworkId: 'art-ordinary-holy-trinity',
    entries: [{ prayerId: 'holy-god', bead: 'small', times: 3 }, signOfTheCross],
  };

  return { title: names[language].chaplet, artworkId, parts: [opening, ...decades, closing] };
}

function wayOfTheCross(language: Language): Order {
  const artworkId = 'art-lent-christ-carrying-the-cross';

  const opening: Part = {
    name: names[language].opening,
    artworkId,
    entries: [signOfTheCross, { prayerId: 'act-of-contrition', bead: 'knot' }],
  };

  const fourteen = stations.map((station, index): Part => ({
    ...partAbout(station, language),
    name: names[language].station(index),
    number: index + 1,
    entries: [
      { prayerId: 'we-adore-thee', bead: 'cross' },
      theMeditation,
      { prayerId: 'our-father', bead: 'large' },
      { prayerId: 'hail-mary', bead: 'small' },
      { prayerId: 'glory-be', bead: 'knot' },
    ],
  }));

  const closing: Part = {
    name: names[language].closing,
    artworkId: 'art-triduum-christ-crucified',
    entries: [{ prayerId: 'before-a-crucifix', bead: 'knot' }, signOfTheCross],
  };

  return { title: names[language].stations, artworkId, parts: [opening, ...fourteen, closing] };
}

function partAbout(meditation: Meditation, language: Language) {
  const { artworkId, citation } = meditation;

  return { artworkId, meditation: { ...meditation[language], citation } };
}
