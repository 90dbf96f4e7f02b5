import type { SheetQuery } from '@parish/contract/office';
import { calendarRange } from '@parish/liturgy/calendar';
import { addDays, datesBetween } from '@parish/liturgy/dates';
import type { Context } from '../../../../context';
import { writeWorkbook } from '../../../../files/write-workbook';
import { listArt } from '../../art/library';
import { checkWithinCalendar } from '../../calendar/get-calendar-day';
import { listDevotionals } from '../written-devotionals';
import { photoNames } from './photo-names';
import { loadStartingWordings } from './starting-wordings';

const dayColumns = {
  Date: 12,
  Celebration: 32,
  Language: 10,
  Theme: 26,
  Scripture: 44,
  Citation: 16,
  Reflection: 80,
  Photo: 30,
};
const photoColumns = { Photo: 50, Photographer: 30, Season: 12, Subject: 50 };

/** A workbook with a row for each day of a year. What is already written is filled in. */
export async function devotionalTemplate(context: Context, { from, language }: SheetQuery) {
  checkWithinCalendar(from);

  const to = addDays(from, 365);
  const dates = datesBetween(from, to).filter((date) => date <= calendarRange.last);
  const starts = await loadStartingWordings(context, dates, language);
  const stored = await listDevotionals(context, { from, to });
  const photos = await listArt(context, 'photo');
  const { nameOf } = photoNames(photos);

  const dayRows = dates.map((date) => {
    const day = stored.find((each) => each.date === date);
    const written = day?.[language];
    const start = starts.get(date);
    // Without a Bible, a day starts with a citation that has no words.
    const line = written ?? (start?.scripture ? start : undefined);

    return {
      Date: date,
      Celebration: start?.theme,
      Language: language,
      Theme: written?.theme,
      Scripture: line?.scripture,
      Citation: line?.citation,
      Reflection: written?.reflection,
      Photo: written && day.photoId ? nameOf(day.photoId) : undefined,
    };
  });
  const photoRows = photos.map(({ id, artist, season, subject }) => ({
    Photo: nameOf(id),
    Photographer: artist,
    Season: season ?? undefined,
    Subject: subject ?? undefined,
  }));

  return writeWorkbook([
    { name: 'Devotionals', columns: dayColumns, rows: dayRows },
    { name: 'Photographs', columns: photoColumns, rows: photoRows },
  ]);
}
