import type { ParishSummary } from '@parish/contract';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';

export function ParishLinks({ parishes }: { parishes: ParishSummary[] }) {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <Section title={t('home.yourParishes', { count: parishes.length })}>
      {parishes.map((parish) => (
        <Row
          key={parish.id}
          title={parish.name}
          detail={t('home.parishDetails')}
          onPress={() => router.push(`/parishes/${parish.id}`)}
        />
      ))}
    </Section>
  );
}
