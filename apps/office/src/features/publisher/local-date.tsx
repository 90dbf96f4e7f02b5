import { useClock } from '../../data/clock';

/** The publisher has no parish, so this is an instant's date where their computer is. */
export function LocalDate({ instant }: { instant: string | null }) {
  const { timezone } = useClock();
  if (!instant) return 'Never';

  const words = new Date(instant).toLocaleDateString('en-US', {
    dateStyle: 'medium',
    timeZone: timezone,
  });

  return <time dateTime={instant}>{words}</time>;
}
