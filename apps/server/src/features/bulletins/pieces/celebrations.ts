import { calendarDay } from '@parish/liturgy/calendar';
import { dayOfWeek } from '@parish/liturgy/dates';
import { languages, type CalendarRegion, type Language } from '@parish/liturgy/vocabulary';
import { plainWords, spelledOut } from '../../../text/search-words';
import { ordinalValue } from './ordinals';

// Parishes add these to a celebration's name, or leave them out, as they please.
const fillers = plainWords(`the of in or and our lord jesus most holy blessed sunday solemnity feast
  day time nd rd th el la los de del en o y nuestro señor santísimo santísima domingo solemnidad
  fiesta día tiempo`);
const seasons = plainWords('advent lent easter ordinary adviento cuaresma pascua ordinario');
const principalRanks = ['easter triduum', 'primary liturgical days', 'solemnity'];

const aside = /\(.*\)|\b(year|cycle|año|ciclo) [abc]\b/gi;
const feastOf = /^(the |la )?((solemnity|feast) of|solemnidad del?) \S/i;
const properName =
  /^(palm|easter|pentecost|trinity) sunday( of .*)?$|^domingo de (ramos|pascua|pentecost[eé]s)|^(\S+ )?(nativity|epiphany|baptism|ascension|resurrection|natividad|epifanía|bautismo|ascensión|resurrección) (of (the|our) lord|del señor)$/i;

/** "The 23rd Sunday of Ordinary Time (Year B)" is 23 and "ordinary". */
function essenceOf(name: string) {
  const words = plainWords(name.replace(/jesucristo/i, 'cristo')).filter(
    (word) => !fillers.includes(word),
  );

  return {
    number: words.reduce((total, word) => total + ordinalValue(word), 0),
    keywords: words.filter((word) => ordinalValue(word) === 0).map(spelledOut),
  };
}

/** Whether the words can only be the name of a Sunday or a feast, whatever its date. */
export function isCelebration(words: string): boolean {
  const { number, keywords } = essenceOf(words.replaceAll(aside, ''));
  const isOfSeason = number > 0 && seasons.includes(keywords.join(' '));

  return (
    (isOfSeason && /sunday|domingo/i.test(words)) || feastOf.test(words) || properName.test(words)
  );
}

/** The calendar's name for a Sunday or a solemnity. No other day has a bulletin of its own. */
export function titleOn(date: string, region: CalendarRegion, language: Language) {
  const [celebration] = calendarDay(date, region, language)?.celebrations ?? [];
  if (!celebration) return undefined;

  const isPrincipal = dayOfWeek(date) === 0 || principalRanks.includes(celebration.rank);
  return isPrincipal ? celebration.title : undefined;
}

/** Whether the words name that day, in full or in short, as "Christ the King" does. */
export function namesDay(words: string, date: string, region: CalendarRegion): boolean {
  const titles = languages.flatMap((language) => titleOn(date, region, language) ?? []);

  // One word, such as "Baptism", is likelier to head a notice.
  if (titles.length === 0 || !words.includes(' ')) return false;

  const { number, keywords } = essenceOf(words.replaceAll(aside, ''));
  const secondNames = titles.flatMap((title) => /\(.*\)/.exec(title) ?? []);

  return [...titles, ...secondNames]
    .map(essenceOf)
    .filter((name) => name.number === number && keywords.length > 0)
    .some((name) => keywords.every((word) => name.keywords.includes(word)));
}
