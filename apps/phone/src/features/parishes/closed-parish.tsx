import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { ParishBulletinsLink } from '../bulletins/parish-bulletins-link';

export function ClosedParish({ parishId }: { parishId: string }) {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <>
      <Notice icon="information-circle-outline">{t('parishes.closed')}</Notice>
      <Button label={t('parishes.findAnother')} onPress={() => router.navigate('/find-parish')} />
      <ParishBulletinsLink parishId={parishId} />
    </>
  );
}
