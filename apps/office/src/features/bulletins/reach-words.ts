import { formatCount } from '../../ui/numbers';

export function reachWords(reach: number | undefined): string {
  if (reach === undefined) return 'It goes once, to the parish’s email list.';
  if (reach === 0) return 'Nobody is on the parish’s email list.';

  return `It goes once, to ${formatCount(reach)} ${reach === 1 ? 'person' : 'people'}.`;
}
