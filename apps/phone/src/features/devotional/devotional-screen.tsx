import { useToday } from '../../data/present';
import { DevotionalPager } from './devotional-pager';

export function DevotionalScreen() {
  const today = useToday();

  // A new day starts again at its own page.
  return <DevotionalPager key={today} today={today} />;
}
