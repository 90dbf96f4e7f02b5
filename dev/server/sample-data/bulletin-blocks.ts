import type { Artwork, Block, Occurrence, Parish } from '@parish/contract';
import type { Language, Season } from '@parish/liturgy/vocabulary';
import { scheduleRows } from '@parish/presentation';
import { bulletinWording } from './bulletin-wording';

interface Week {
  parish: Parish;
  language: Language;
  season: Season;
  sunday: string;
  occurrences: Occurrence[];
  artwork: Artwork;
  /** Goes up by one each week, so that editions differ. */
  turn: number;
}

/** The list, begun further along with each turn. */
export function rotated<Item>(items: Item[], turn: number): Item[] {
  const start = turn % items.length;

  return [...items.slice(start), ...items.slice(0, start)];
}

export function sampleBlocks({
  parish,
  language,
  season,
  sunday,
  occurrences,
  artwork,
  turn,
}: Week): Block[] {
  const words = bulletinWording[language];
  const letter = [
    words.greeting,
    words.openings[season],
    rotated(words.letters, turn)[0],
    words.signature,
  ];
  const news = rotated(words.news, turn).slice(0, 3);
  const address = `${parish.street}, ${parish.city}, ${parish.region} ${parish.postalCode}`;
  const office = [words.officeHours, address, parish.phone, parish.website];
  const giving = [
    { label: words.collection, value: dollars(5_840 + (turn % 7) * 113) },
    { label: words.online, value: dollars(2_615 + (turn % 5) * 85) },
    { label: words.need, value: dollars(8_900) },
  ];

  return [
    { type: 'heading', text: words.letterHeading },
    { type: 'paragraph', text: letter.join('\n\n') },
    {
      type: 'schedule',
      title: words.weekTitle,
      week: { firstDay: sunday, language },
      rows: scheduleRows(occurrences, sunday, language).map((row) => ({
        ...row,
        origin: 'calendar',
      })),
    },
    { type: 'heading', text: words.newsHeading },
    ...news.map((item): Block => ({ type: 'announcement', ...item })),
    { type: 'image', imageUrl: artwork.imageUrl, text: artwork.credit, description: artwork.title },
    { type: 'schedule', title: words.givingTitle, rows: giving },
    { type: 'heading', text: words.officeHeading },
    { type: 'paragraph', text: office.filter(Boolean).join('\n') },
  ];
}

function dollars(amount: number): string {
  return `$${amount.toLocaleString('en-US')}`;
}
