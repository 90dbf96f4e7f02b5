import type { Occurrence } from '@parish/contract';
import { useFavorites, useSelectedParish } from '../favorites/use-favorites';
import { OccurrenceRow } from './occurrence-row';

interface Props {
  occurrence: Occurrence;
  date: string;
  day?: string;
  showsEnd?: boolean;
}

/** An occurrence at one of the favorites, labelled with its parish under "All". */
export function FavoriteOccurrenceRow(props: Props) {
  const parish = useFavorites().find(({ id }) => id === props.occurrence.parishId);
  const showsAll = useSelectedParish() === undefined;

  return parish && <OccurrenceRow {...props} parish={parish} namesParish={showsAll} />;
}
