import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { TextLink } from '../../ui/text-link';
import { useReadingsParams } from '../readings/readings-params';

/** A Mass opens its readings. This leads on from them to the Mass's own details. */
export function MassReminderLink() {
  const { t } = useTranslation();
  const router = useRouter();
  const { eventId: id, parishId, date, massTime: time } = useReadingsParams();

  if (!id || !parishId || !time) return null;

  return (
    <TextLink
      label={t('reminders.ofThisMass')}
      onPress={() =>
        router.push({ pathname: '/events/[id]', params: { id, parishId, date, time } })
      }
    />
  );
}
