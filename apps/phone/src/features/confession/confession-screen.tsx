import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { NextConfessions } from './next-confessions';

/** These screens make no request, not even for a painting, since it would show that they were opened. */
export function ConfessionScreen() {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <Screen title={t('confession.title')}>
      <View style={{ gap: space.s }}>
        <Text role="heading" variant="display">
          {t('confession.heading')}
        </Text>
        <Text variant="reading">{t('confession.welcome')}</Text>
      </View>
      <Section title={t('confession.prepare')}>
        <Row
          icon="heart-outline"
          title={t('confession.forAdults')}
          detail={t('confession.forAdultsDetail')}
          onPress={() => router.push('/confession/examination')}
        />
        <Row
          icon="happy-outline"
          title={t('confession.forChildren')}
          detail={t('confession.forChildrenDetail')}
          onPress={() => router.push('/confession/children')}
        />
        <Row
          icon="chatbubble-outline"
          title={t('confession.pages.steps')}
          detail={t('confession.stepsDetail')}
          onPress={() => router.push('/confession/steps')}
        />
      </Section>
      <NextConfessions />
    </Screen>
  );
}
