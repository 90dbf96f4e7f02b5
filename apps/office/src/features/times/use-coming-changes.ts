import type { Parish } from '@parish/contract';
import type { TimeRow } from '@parish/contract/office';
import { laterPieces } from '@parish/editing';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../data/services';
import { clockTime, shortDate } from '../../ui/dates';
import { seriesQuery } from '../events/event-queries';

/** The row of a split series is its last piece, which may not have begun: "From Jan 24. Now 8:00 AM". */
export function useComingChanges(parish: Parish) {
  const { api } = useServices();
  // The publisher, who keeps the times where there are no staff, may not list the series.
  const { data } = useQuery({ ...seriesQuery(api, parish.id), enabled: parish.hasStaff });

  return ({ eventId, start }: TimeRow) => {
    const series = data?.events.find((each) => laterPieces(each).at(-1)?.id === eventId);
    const last = series?.pieces?.at(-1);
    if (!series || !last) return undefined;

    const from = `From ${shortDate(last.start)}`;

    return series.start.endsWith(start) ? from : `${from}. Now ${clockTime(series.start)}`;
  };
}
