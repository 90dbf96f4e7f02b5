import type { ParishSummary } from '@parish/contract';
import { eventOfForm, type EventDraft } from '@parish/editing';
import { eventFieldWords, type RestoredDraft } from '@parish/presentation';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../../i18n/use-language';
import { RestoredDraftNotice } from '../../../account/restored-draft-notice';
import { languageName } from '../../../events/language-name';
import { useEventWords } from '../use-event-words';

interface Props {
  parish: ParishSummary;
  restored: RestoredDraft<EventDraft>;
}

export function RestoredEventNotice({ parish, restored }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const words = useEventWords(parish);

  function describe(draft: EventDraft) {
    const event = eventOfForm(draft);
    const worded = {
      kind: t(`events.category.${event.category}`),
      time: words.times(event),
      repeats: words.recurrence(event),
      place: words.place(event),
      language: languageName(t, event.language) ?? '',
    };

    return eventFieldWords(event, worded, language);
  }

  return <RestoredDraftNotice restored={restored} describe={describe} />;
}
