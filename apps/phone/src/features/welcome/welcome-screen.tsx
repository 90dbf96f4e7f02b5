import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { space, useIsCramped } from '../../ui/theme';
import { usePageWidth } from '../../ui/use-page-width';
import { ChurchWindows, windowsShape } from './church-windows';
import { useEnterApp } from './use-enter-app';

const roomyHeight = 660;

const purposes = [
  { name: 'times', icon: 'time-outline' },
  { name: 'readings', icon: 'book-outline' },
  { name: 'news', icon: 'newspaper-outline' },
] as const;

export function WelcomeScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const insets = useSafeAreaInsets();
  const enterApp = useEnterApp();
  const { height } = useWindowDimensions();
  const innerWidth = usePageWidth() - 2 * space.l;
  const isCramped = useIsCramped();

  // On a short screen the words shrink, so that the buttons fit.
  const isTight = isCramped || height < roomyHeight;
  const pictureHeight = Math.min(height / (isCramped ? 5 : 3), innerWidth / windowsShape);

  return (
    <ScrollView
      style={{ marginTop: insets.top, marginLeft: insets.left, marginRight: insets.right }}
      contentContainerStyle={[styles.page, { paddingBottom: space.l + insets.bottom }]}
    >
      <View style={[styles.opening, { gap: isTight ? space.s : space.l }]}>
        <ChurchWindows height={pictureHeight} />
        <Text role="heading" variant="display" scale={isTight ? 1 : 1.25} style={styles.name}>
          {t('common.appName')}
        </Text>
        <View style={[styles.purposes, { gap: isTight ? space.xs : space.m }]}>
          {purposes.map(({ name, icon }) => (
            <View key={name} style={styles.purpose}>
              <Icon name={icon} size={20} />
              <Text variant="reading" scale={isTight ? 0.8 : 1}>
                {t(`welcome.purposes.${name}`)}
              </Text>
            </View>
          ))}
        </View>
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
  opening: { flexGrow: 1, justifyContent: 'center' },
  name: { textAlign: 'center' },
  purposes: { alignSelf: 'center', maxWidth: '100%' },
  purpose: { flexDirection: 'row', alignItems: 'center', gap: space.m },
});
