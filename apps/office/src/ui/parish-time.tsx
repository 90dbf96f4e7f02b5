import { useGrant } from '../data/use-grant';

/** An instant by the parish's clock, wherever the computer is. */
export function ParishTime({ instant }: { instant: string }) {
  const { parish } = useGrant();
  const words = new Date(instant).toLocaleString('en-US', {
    dateStyle: 'medium',
    timeStyle: 'short',
    timeZone: parish.timezone,
  });

  return <time dateTime={instant}>{words}</time>;
}
