// What the editors that both apps have say of a restored draft.
import type { Edition, EventFields } from '@parish/contract';
import type { Language } from '@parish/liturgy/vocabulary';
import { formatDate, localeOf } from './date-formats';
import { dotted } from './dotted';
import type { FieldWords } from './draft-differences';

const eventLabels = {
  en: {
    title: 'Title',
    kind: 'Kind',
    occasion: 'Funeral, wedding or quinceañera',
    date: 'Date',
    time: 'Time',
    repeats: 'Repeats',
    place: 'Place',
    language: 'Language',
    notes: 'Notes',
  },
  es: {
    title: 'Título',
    kind: 'Tipo',
    occasion: 'Funeral, boda o quinceañera',
    date: 'Fecha',
    time: 'Hora',
    repeats: 'Se repite',
    place: 'Lugar',
    language: 'Idioma',
    notes: 'Notas',
  },
};

const editionLabels = {
  en: {
    title: 'Title',
    date: 'Edition date',
    cover: 'Cover',
    block: 'Block',
    picture: 'a picture',
  },
  es: {
    title: 'Título',
    date: 'Fecha de la edición',
    cover: 'Portada',
    block: 'Bloque',
    picture: 'una imagen',
  },
};

/** The fields that each app already puts into words. */
type Worded = Record<'kind' | 'time' | 'repeats' | 'place' | 'language', string>;

export function eventFieldWords(
  event: EventFields,
  worded: Worded,
  language: Language,
): FieldWords {
  const labels = eventLabels[language];

  return {
    [labels.title]: event.title,
    [labels.kind]: event.occasion ? dotted(worded.kind, labels.occasion) : worded.kind,
    [labels.date]: formatDate(event.start, 'full', localeOf(language)),
    [labels.time]: worded.time,
    [labels.repeats]: worded.repeats,
    [labels.place]: worded.place,
    [labels.language]: worded.language,
    [labels.notes]: event.notes ?? '',
  };
}

export function editionFieldWords(edition: Edition, language: Language): FieldWords {
  const { title, editionDate, coverArtId, blocks } = edition;
  const labels = editionLabels[language];

  const words = {
    [labels.title]: title,
    [labels.date]: editionDate ? formatDate(editionDate, 'date', localeOf(language)) : '',
    [labels.cover]: coverArtId ? `${labels.picture}\n${coverArtId}` : '',
  };

  for (const [index, block] of blocks.entries()) {
    const rows = block.rows?.map(({ label, value }) => dotted(label, value)) ?? [];
    const picture = block.imageUrl ? [labels.picture, block.imageUrl] : [];
    const lines = [block.title, block.text, ...rows, block.description, ...picture];

    words[`${labels.block} ${index + 1}`] = lines.filter(Boolean).join('\n');
  }
  return words;
}
