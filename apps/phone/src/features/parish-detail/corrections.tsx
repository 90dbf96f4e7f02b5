import type { Claim, Parish } from '@parish/contract';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';

/** The ways to put a parish's times right: anyone's report, and a claim by its staff. */
export function Corrections({ parish, claim }: { parish: Parish; claim: Claim | undefined }) {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <Section title={t('times.corrections')}>
      <Row
        icon="flag-outline"
        title={t('times.report.title')}
        detail={t('times.report.detail')}
        onPress={() =>
          router.push({ pathname: '/parishes/[id]/report', params: { id: parish.id } })
        }
      />
      {(!parish.hasStaff || claim) && (
        <Row
          icon="key-outline"
          title={t('claims.title')}
          detail={claim ? t(`claims.status.${claim.status}`) : t('claims.detail')}
          onPress={() =>
            router.push({ pathname: '/parishes/[id]/claim', params: { id: parish.id } })
          }
        />
      )}
    </Section>
  );
}
