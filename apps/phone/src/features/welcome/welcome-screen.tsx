import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../ui/button';
import { Ribbon } from '../../ui/ribbon';
import { Text } from '../../ui/text';
import { space, useIsCramped, useTheme } from '../../ui/theme';
import { useEnterApp } from './use-enter-app';

const roomyHeight = 660;

export function WelcomeScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const enterApp = useEnterApp();
  const { height } = useWindowDimensions();

  // On a short screen the ribbons shrink, so that the buttons fit.
  const isTight = useIsCramped() || height < roomyHeight;
  const ribbonScale = isTight ? 0.55 : 1;

  return (
    <ScrollView
      style={{ marginTop: insets.top, marginLeft: insets.left, marginRight: insets.right }}
      contentContainerStyle={[styles.page, { paddingBottom: space.xl + insets.bottom }]}
    >
      <View style={[styles.ribbons, { borderColor: theme.liturgical.gold.edge }]}>
        <Ribbon colour="violet" length={130 * ribbonScale} />
        <Ribbon colour="white" length={185 * ribbonScale} />
        <Ribbon colour="green" length={150 * ribbonScale} />
        <Ribbon colour="red" length={205 * ribbonScale} />
        <Ribbon colour="rose" length={115 * ribbonScale} />
      </View>
      <View style={styles.words}>
        <Text role="heading" variant="display" scale={isTight ? 1 : 1.25}>
          {t('common.appName')}
        </Text>
        <Text variant="reading" tone="faded">
          {t('welcome.promise')}
        </Text>
      </View>
      <Button label={t('welcome.continueAsGuest')} onPress={enterApp} />
      <Button
        variant="outlined"
        icon="mail-outline"
        label={t('welcome.signInByEmail')}
        onPress={() => router.push('/sign-in?kind=email')}
      />
      <Button
        variant="outlined"
        icon="call-outline"
        label={t('welcome.signInByPhone')}
        onPress={() => router.push('/sign-in?kind=phone')}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: space.m, padding: space.l },
  ribbons: { flexDirection: 'row', gap: space.m, borderTopWidth: 3, paddingLeft: space.l },
  words: { flexGrow: 1, justifyContent: 'center', gap: space.m, paddingVertical: space.l },
});
