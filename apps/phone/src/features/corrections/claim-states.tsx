import type { Claim, Parish } from '@parish/contract';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/use-services';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useUser } from '../account/use-user';

export function HowWeCheck({ parish: { phone } }: { parish: Parish }) {
  const { t } = useTranslation();
  const answersByText = useUser()?.email === null;

  return (
    <Text tone="faded">
      {phone === null ? t('claims.checkUnlisted') : t('claims.check', { phone })}{' '}
      {t(answersByText ? 'claims.answerByText' : 'claims.answerByEmail')}
    </Text>
  );
}

interface WaitingProps {
  parish: Parish;
  claim: Claim;
  onCorrect: () => void;
}

export function WaitingClaim({ parish, claim, onCorrect }: WaitingProps) {
  const { t } = useTranslation();

  return (
    <>
      <Notice icon="hourglass-outline">{t('claims.status.waiting')}</Notice>
      <HowWeCheck parish={parish} />
      <Section title={t('claims.youSent')}>
        <Text variant="strong">{claim.name}</Text>
        <Text>{claim.position}</Text>
        <Text>{claim.phone}</Text>
      </Section>
      <Button variant="outlined" label={t('claims.correct')} onPress={onCorrect} />
    </>
  );
}

export function DeclinedClaim({ onAskAgain }: { onAskAgain: () => void }) {
  const { t } = useTranslation();

  return (
    <>
      <Notice icon="close-circle-outline" tone="danger">
        {t('claims.status.declined')}
      </Notice>
      <Text tone="faded">{t('claims.afterDecline')}</Text>
      <Button variant="outlined" label={t('claims.askAgain')} onPress={onAskAgain} />
    </>
  );
}

export function StaffWelcome() {
  const { t } = useTranslation();
  const router = useRouter();
  const officeAddress = `${useServices().device.apiUrl}/office`;

  return (
    <>
      <Notice icon="checkmark-circle-outline">{t('claims.status.approved')}</Notice>
      <Button
        icon="key-outline"
        label={t('claims.openConsole')}
        onPress={() => router.push('/staff')}
      />
      <Section title={t('claims.atADesk')}>
        <Text tone="faded">{t('claims.office')}</Text>
        <Text variant="strong" selectable>
          {officeAddress}
        </Text>
      </Section>
    </>
  );
}
