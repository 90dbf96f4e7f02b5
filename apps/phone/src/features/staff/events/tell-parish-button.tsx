import type { Occurrence } from '@parish/contract';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/use-format';
import { Button } from '../../../ui/button';

interface Props {
  parishId: string;
  date: string;
  occurrences: Occurrence[];
  /** The composer keeps one draft for each topic. */
  topic: string;
}

export function TellParishButton({ parishId, date, occurrences, topic }: Props) {
  const { t } = useTranslation();
  const router = useRouter();
  const format = useFormat();

  function lineOf({ allDay, start, title, church }: Occurrence) {
    // A no-break space is outside the SMS alphabet, and would double the segments.
    const time = format.time(start).replace(/\s/g, ' ');
    const line = `${allDay ? t('events.allDay') : time}: ${title}`;

    return church ? `${line} (${church.name})` : line;
  }

  function compose() {
    const day = { date: format.date(date, 'day') };
    const lines = occurrences.map(lineOf);

    router.push({
      pathname: '/staff/[parishId]/messages/new',
      params: {
        parishId,
        topic,
        title: t('staffEvents.announcementTitle', day),
        body: [t('staffEvents.announcementIntro', day), ...lines].join('\n'),
      },
    });
  }

  return <Button label={t('staffEvents.tellParish')} onPress={compose} />;
}
