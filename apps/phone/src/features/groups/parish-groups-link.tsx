import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';

export function ParishGroupsLink({ parishId }: { parishId: string }) {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <Section title={t('groups.takePart')}>
      <Row
        icon="people-outline"
        title={t('groups.title')}
        detail={t('groups.invitation')}
        onPress={() => router.push(`/parishes/${parishId}/groups`)}
      />
    </Section>
  );
}
