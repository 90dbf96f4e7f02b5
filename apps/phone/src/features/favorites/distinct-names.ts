import { placeOf } from '@parish/presentation';
import type { SavedParish } from '../../data/saved-parish';

type Detail = (parish: SavedParish) => string | undefined;

const details: Detail[] = [
  ({ city }) => city,
  placeOf,
  ({ street }) => street,
  ({ postalCode }) => postalCode,
];

/** Adds to each shared name the first detail that tells it apart: "St. Mary, Springfield". */
export function withDistinctNames<Each extends SavedParish>(parishes: Each[]): Each[] {
  return parishes.map((parish) => {
    const namesakes = parishes.filter(
      (other) => other !== parish && spokenName(other) === spokenName(parish),
    );
    if (namesakes.length === 0) return parish;

    const detailOf = details.find(
      (of) => of(parish) && namesakes.every((other) => of(other) !== of(parish)),
    );

    return detailOf ? { ...parish, name: [parish.name, detailOf(parish)].join(', ') } : parish;
  });
}

/** The same for "St. Mary", "Saint Mary" and "St Mary’s". */
function spokenName({ name }: SavedParish) {
  return name
    .toLowerCase()
    .replace(/\bsaint\b/g, 'st')
    .replace(/\.|['’]s\b/g, '');
}
