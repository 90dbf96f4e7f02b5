import type { MessageDraft } from '@parish/contract';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../../i18n/use-format';

export function useDraftWords() {
  const { t } = useTranslation();
  const format = useFormat();

  const when = (sendAt: string) => `${format.date(sendAt, 'shortDay')}, ${format.time(sendAt)}`;

  function statusOf({ status, sendAt, missed }: MessageDraft): string {
    if (missed) return t('messageDrafts.didNotGo', { when: when(missed.sendAt) });
    if (status !== 'scheduled' || !sendAt) return t('messageDrafts.draft');

    return t('messageDrafts.scheduledFor', { when: when(sendAt) });
  }

  return { when, statusOf };
}
