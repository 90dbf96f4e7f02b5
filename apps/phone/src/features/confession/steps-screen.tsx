import { useTranslation } from 'react-i18next';
import { Screen } from '../../ui/screen';
import { Steps } from './steps';

export function StepsScreen() {
  const { t } = useTranslation();

  return (
    <Screen title={t('confession.pages.steps')}>
      <Steps sins={[]} />
    </Screen>
  );
}
