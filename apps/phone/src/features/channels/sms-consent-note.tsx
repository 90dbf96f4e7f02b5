import { privacyPath, termsPath } from '@parish/contract';
import { smsConsent } from '@parish/presentation';
import { View } from 'react-native';
import { useLanguage } from '../../i18n/use-language';
import { Text } from '../../ui/text';
import { TextLink } from '../../ui/text-link';
import { useOpenPage } from '../account/use-open-page';

/** US carriers ask for this beside whatever starts texts. */
export function SmsConsentNote() {
  const { agreement, terms, privacy } = smsConsent[useLanguage()];
  const openPage = useOpenPage();

  return (
    <View>
      <Text variant="caption" tone="faded">
        {agreement}
      </Text>
      <TextLink label={terms} onPress={() => openPage(termsPath)} />
      <TextLink label={privacy} onPress={() => openPage(privacyPath)} />
    </View>
  );
}
