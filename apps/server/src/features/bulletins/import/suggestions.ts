import type { Artwork, Edition } from '@parish/contract';
import { calendarDay } from '@parish/liturgy/calendar';
import { addDays, datesBetween, daysBetween, sundayOnOrAfter } from '@parish/liturgy/dates';
import type { CalendarDay, CalendarRegion } from '@parish/liturgy/vocabulary';
import type { Context } from '../../../context';
import { plainWords, withoutFillers } from '../../../text/search-words';
import { listArt } from '../../library/art/library';
import type { IssuingParish } from '../pieces/masthead';

/** For a date outside the years of the Church's calendar. */
const titleForAnyDay = 'Parish Bulletin';

/** Adds a cover. Where the file states no date or title, it adds the coming Sunday and its name. */
export async function withSuggestions(
  context: Context,
  { today, calendarRegion }: IssuingParish,
  { title, editionDate, blocks, pages }: Omit<Edition, 'coverArtId'>,
): Promise<Edition> {
  const date = editionDate ?? sundayOnOrAfter(today);

  const day = dayCelebrated(date, calendarRegion);
  const library = await listArt(context, 'art');
  const cover = day ? coverFor(day, library, calendarRegion) : coverForAnyDay(library);

  return {
    title: title || (day?.celebrations[0].title ?? titleForAnyDay),
    editionDate: date,
    coverArtId: cover?.id ?? null,
    blocks,
    pages,
  };
}

/** An edition is for its Sunday, unless it is dated on a solemnity such as Christmas. */
function dayCelebrated(date: string, region: CalendarRegion) {
  const day = calendarDay(date, region, 'en');

  return day?.celebrations[0].rank === 'solemnity'
    ? day
    : calendarDay(sundayOnOrAfter(date), region, 'en');
}

function coverForAnyDay(library: Artwork[]) {
  return library.find(({ season }) => season === 'ordinary') ?? library[0];
}

/** A painting of the day's feast, or else one of the season's, another each week. */
function coverFor(day: CalendarDay, library: Artwork[], region: CalendarRegion) {
  const ofSeason = library.filter(({ season }) => season === day.season);
  const namesInYear = datesBetween(day.date, addDays(day.date, 365))
    .flatMap((date) => calendarDay(date, region, 'en')?.celebrations ?? [])
    .map(({ title }) => plainWords(title));

  const bestSuited = [
    ofSeason.filter((artwork) =>
      isNamedIn(plainWords(day.celebrations[0].title), subjectsOf(artwork)),
    ),
    ofSeason.filter((artwork) => {
      const subjects = subjectsOf(artwork);

      return !namesInYear.some((name) => isNamedIn(name, subjects));
    }),
    ofSeason,
    library,
  ].find((artworks) => artworks.length > 0);

  const week = Math.floor(daysBetween('1970-01-01', day.date) / 7);
  return bestSuited?.at(week % bestSuited.length);
}

/** The telling words of each: "Trinity Sunday" is to be found in "The Most Holy Trinity". */
function subjectsOf({ subject }: Artwork): string[][] {
  return (subject ?? '')
    .split(';')
    .map((phrase) => withoutFillers(plainWords(phrase)).filter((word) => word !== 'sunday'))
    .filter((words) => words.length > 0);
}

function isNamedIn(name: string[], subjects: string[][]): boolean {
  return subjects.some((words) => words.every((word) => name.includes(word)));
}
