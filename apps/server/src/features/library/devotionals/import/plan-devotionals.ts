import { DevotionalWording, type EditableDevotional } from '@parish/contract';
import type { DevotionalImportReport } from '@parish/contract/office';
import type { Language } from '@parish/liturgy/vocabulary';
import { describeFaults } from '../../../../files/cell-schemas';
import type { DevotionalEntry } from './devotional-file';
import type { PhotoNames } from './photo-names';
import type { StartingWordings } from './starting-wordings';

export type PlannedDay = Omit<EditableDevotional, 'version'>;

interface Library {
  stored: EditableDevotional[];
  starts: Record<Language, StartingWordings>;
  photos: PhotoNames;
}

export interface Plan extends Pick<DevotionalImportReport, 'skipped' | 'replaced'> {
  /** Each day that changes, as it will be. */
  days: Map<string, PlannedDay>;
  added: DevotionalEntry[];
  unchanged: DevotionalEntry[];
  unknownPhotos: { row: number; reason: string }[];
}

const wordingFields = DevotionalWording.keyof().options;

/** A blank cell keeps what the day has, or else takes what the editor would start from. */
export function planDevotionals(entries: DevotionalEntry[], { stored, starts, photos }: Library) {
  const storedDays = new Map(stored.map((day) => [day.date, day]));
  const plan: Plan = {
    days: new Map(),
    added: [],
    replaced: [],
    unchanged: [],
    skipped: [],
    unknownPhotos: [],
  };

  // English comes first, because a day's Spanish is stored beside it.
  for (const entry of entries.toSorted((a, b) => a.language.localeCompare(b.language))) {
    const { row, date, language } = entry;
    const day = plan.days.get(date) ?? storedDays.get(date);
    const before = day?.[language];

    const { data: wording, error } = fillBlanks(entry, before ?? starts[language].get(date));
    if (error) {
      plan.skipped.push({ row, reason: `The ${describeFaults(error)}` });
      continue;
    }

    const en = language === 'en' ? wording : day?.en;
    const es = language === 'es' ? wording : (day?.es ?? null);
    if (!en) {
      plan.skipped.push({ row, reason: 'This day needs its English before it can have Spanish' });
      continue;
    }

    const oldPhotoId = day?.photoId ?? null;
    const photoId = choosePhoto(plan, entry, photos) ?? oldPhotoId;
    const fields: string[] = wordingFields.filter((field) => wording[field] !== before?.[field]);
    if (photoId !== oldPhotoId) fields.push('photo');

    if (fields.length === 0) {
      plan.unchanged.push(entry);
      continue;
    }

    plan.days.set(date, { date, en, es, photoId });
    if (before) plan.replaced.push({ row, date, language, theme: before.theme, fields });
    else plan.added.push(entry);
  }

  return plan;
}

function fillBlanks(entry: DevotionalEntry, fallback: Partial<DevotionalWording> = {}) {
  const filled = wordingFields.map((field) => [field, entry[field] ?? fallback[field]]);

  return DevotionalWording.safeParse(Object.fromEntries(filled));
}

/** A name that is not that of one photograph is noted in the plan, and its row is kept. */
function choosePhoto(plan: Plan, { row, photo: name }: DevotionalEntry, photos: PhotoNames) {
  if (name === undefined) return undefined;

  const [photo, another] = photos.photosNamed(name);
  if (photo && !another) return photo.id;

  const reason = photo
    ? `Several photographs are called "${name}". Use a name from the template's list`
    : `No photograph in the library is called "${name}"`;
  if (!plan.unknownPhotos.some((noted) => noted.row === row))
    plan.unknownPhotos.push({ row, reason });

  return undefined;
}
