import type { Occurrence } from '@parish/contract';
import { cancellationMessage } from '@parish/presentation';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/use-language';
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
  const language = useLanguage();

  function compose() {
    router.push({
      pathname: '/staff/[parishId]/messages/new',
      params: { parishId, topic, ...cancellationMessage(date, occurrences, language) },
    });
  }

  return <Button label={t('staffEvents.tellParish')} onPress={compose} />;
}
