import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';

export function ParishBulletinsLink({ parishId }: { parishId: string }) {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <Section title={t('bulletins.news')}>
      <Row
        icon="newspaper-outline"
        title={t('bulletins.title')}
        detail={t('bulletins.invitation')}
        onPress={() => router.push(`/parishes/${parishId}/bulletins`)}
      />
    </Section>
  );
}
