import type { Devotion, Order } from '@parish/liturgy/guided';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../ui/button';
import { LiveText } from '../../ui/live-text';
import { Ornament } from '../../ui/ornament';
import { Frame } from '../../ui/screen';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { usePrayers } from '../prayers/use-prayers';
import { IllustratedPage } from './illustrated-page';
import { Illustration } from './illustration';

const oftenAdded: Partial<Record<Devotion, string>> = {
  rosary: 'litany-of-loreto',
  stations: 'stabat-mater',
};

interface Props {
  title: string;
  order: Order;
  glass: string;
  devotion: Devotion;
}

export function Amen({ title, order, glass, devotion }: Props) {
  const { t } = useTranslation();
  const router = useRouter();
  const insets = useSafeAreaInsets();
  const further = usePrayers().prayers.find(({ id }) => id === oftenAdded[devotion]);

  return (
    <Frame title={title}>
      <IllustratedPage illustration={<Illustration artworkId={order.artworkId} glass={glass} />}>
        <Ornament />
        <LiveText role="heading" variant="display" style={styles.centred}>
          {t('guided.amen')}
        </LiveText>
        <Text variant="aside" tone="faded" style={styles.centred}>
          {t(`guided.lastWords.${devotion}`)}
        </Text>
        <View style={[styles.buttons, { paddingBottom: insets.bottom }]}>
          <Button label={t('common.done')} onPress={() => router.back()} />
          {further && (
            <Button
              variant="plain"
              label={further.title}
              onPress={() => router.replace(`/prayers/${further.id}`)}
            />
          )}
        </View>
      </IllustratedPage>
    </Frame>
  );
}

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  buttons: { gap: space.s, paddingTop: space.l },
});
