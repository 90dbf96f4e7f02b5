import type { Occurrence } from '@parish/contract';
import { useFavorites, useSelectedParish } from '../favorites/use-favorites';
import { OccurrenceRow } from './occurrence-row';

/** An occurrence at one of the favorites, labelled with its parish under "All". */
export function FavoriteOccurrenceRow(props: { occurrence: Occurrence; day?: string }) {
  const parish = useFavorites().find(({ id }) => id === props.occurrence.parishId);
  const showsAll = useSelectedParish() === undefined;

  return parish && <OccurrenceRow {...props} parish={parish} namesParish={showsAll} />;
}
