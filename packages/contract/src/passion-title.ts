import type { Occurrence } from './events';
import { subjectOfTitle } from './title-subject';

const passionTitle =
  /lord.?s passion|passion of (the|our) lord|(friday|passion) (liturgy|service)|veneration|pasi[oó]n del se[nñ]or|oficios/i;

/** Good Friday's liturgy is no Mass, so only its title tells it from that day's fish fry. */
export function looksLikePassionLiturgy({
  title,
  category,
  allDay,
}: Pick<Occurrence, 'title' | 'category' | 'allDay'>): boolean {
  // An all-day entry only names the day.
  if (allDay || category === 'confession') return false;

  return passionTitle.test(subjectOfTitle(title));
}
