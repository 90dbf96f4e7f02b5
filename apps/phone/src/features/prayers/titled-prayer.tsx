import { traditionalWording } from '@parish/liturgy/prayers';
import { useLanguage } from '../../i18n/use-language';
import { Section } from '../../ui/section';
import { PrayerText } from './prayer-text';
import { usePrayers } from './use-prayers';

/**
 * A prayer as part of another page, with the publisher's saved edits. The page needs it, so one that
 * was removed from the book shows in its traditional words.
 */
export function TitledPrayer({ id }: { id: string }) {
  const language = useLanguage();
  const { prayers } = usePrayers({ savedOnly: true });
  const prayer = prayers.find((each) => each.id === id) ?? traditionalWording(id, language);

  if (!prayer) return null;

  return (
    <Section title={prayer.title}>
      <PrayerText text={prayer.text} />
    </Section>
  );
}
