import type { ParishSummary, StaffEvent } from '@parish/contract';
import { dotted } from '@parish/presentation';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../../i18n/use-format';
import { Section } from '../../../../ui/section';
import { Text } from '../../../../ui/text';
import { languageName } from '../../../events/language-name';
import { useEventWords } from '../use-event-words';

export function TheirVersion({ parish, event }: { parish: ParishSummary; event: StaffEvent }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useEventWords(parish);

  return (
    <Section title={t('staffEvents.theirVersion')}>
      <Text variant="strong" selectable>
        {event.title}
      </Text>
      <Text>{dotted(format.date(event.start.slice(0, 10), 'full'), words.times(event))}</Text>
      <Text tone="faded" selectable>
        {dotted(
          t(`events.category.${event.category}`),
          event.rrule && words.recurrence(event),
          words.place(event),
          languageName(t, event.language),
        )}
      </Text>
      {event.notes !== null && <Text selectable>{event.notes}</Text>}
    </Section>
  );
}
