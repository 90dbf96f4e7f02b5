import { eventOfForm, type EventDraft } from '@parish/editing';
import { describeRule, dotted, eventFieldWords, type RestoredDraft } from '@parish/presentation';
import { useGrant } from '../../../data/use-grant';
import { RestoredDraftNotice } from '../../../ui/restored-draft-notice';
import { useParishWithChurches } from '../event-queries';
import { categoryNames, languageName, timesOf } from '../words';

export function RestoredEventNotice({ restored }: { restored: RestoredDraft<EventDraft> }) {
  const { parish } = useGrant();
  const churches = useParishWithChurches().data?.churches ?? [];

  function describe(draft: EventDraft) {
    const event = eventOfForm(draft);
    const worded = {
      kind: categoryNames[event.category],
      time: timesOf(event),
      repeats: describeRule(event, parish.timezone, 'en'),
      place: dotted(churches.find(({ id }) => id === event.churchId)?.name, event.location),
      language: event.language ? languageName(event.language) : '',
    };

    return eventFieldWords(event, worded, 'en');
  }

  return <RestoredDraftNotice restored={restored} describe={describe} />;
}
