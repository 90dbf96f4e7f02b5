import { Section } from '../../ui/section';
import { PrayerText } from './prayer-text';
import { usePrayers } from './use-prayers';

/** A prayer as part of another page. It sends no request, since Confession's pages show it. */
export function TitledPrayer({ id }: { id: string }) {
  const prayer = usePrayers({ savedOnly: true }).wordingOf(id);
  if (!prayer) return null;

  return (
    <Section title={prayer.title}>
      <PrayerText text={prayer.text} />
    </Section>
  );
}
