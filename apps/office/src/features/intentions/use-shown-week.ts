import { EventDate, massKeyOf, type Occurrence } from '@parish/contract';
import { addDays } from '@parish/liturgy/dates';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useSearchParams } from 'react-router';
import { useServices } from '../../data/services';
import { useGrant } from '../../data/use-grant';
import { useChosenDate } from '../events/event-queries';
import { mondayOf, weekQuery } from './queries';
import type { FocusChoice } from './week-grid';

interface Place {
  monday: string;
  focus?: FocusChoice;
  /** The grid's key, so that it takes the focus anew even within one week. */
  visit: number;
}

export function useShownWeek() {
  const { api } = useServices();
  const { parish } = useGrant();
  const [, setSearch] = useSearchParams();
  // The page's address changes too slowly for someone who types on into the next week.
  const [place, setPlace] = useState<Place>({ monday: mondayOf(useChosenDate()), visit: 0 });
  const query = useQuery(weekQuery(api, parish.id, place.monday));
  const nextWeek = useQuery(weekQuery(api, parish.id, addDays(place.monday, 7))).data;

  function open(date: string, focus?: FocusChoice) {
    if (!EventDate.safeParse(date).success) return;

    setPlace(({ visit }) => ({ monday: mondayOf(date), focus, visit: visit + 1 }));
    setSearch({ date }, { replace: true, preventScrollReset: true });
  }

  function show(mass: Pick<Occurrence, 'eventId' | 'originalStart' | 'start'>) {
    open(mass.start.slice(0, 10), (masses) =>
      masses.find((each) => massKeyOf(each) === massKeyOf(mass)),
    );
  }

  /** To the first Mass of the next week, or the last of the one before. */
  function stepOut(step: number) {
    open(addDays(place.monday, 7 * step), (masses) => masses.at(step > 0 ? 0 : -1));
  }

  return { ...place, query, nextWeek, open, show, stepOut };
}
