import type { Prayer } from '@parish/contract';
import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Ruled } from '../../ui/row';
import { Text } from '../../ui/text';
import { space, useIsCramped } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { PrayerStar } from './prayer-star';
import { PrayerThumbnail } from './prayer-thumbnail';

export function PrayerRow({ prayer }: { prayer: Prayer }) {
  const router = useRouter();
  const isCramped = useIsCramped();

  return (
    <Ruled>
      <View style={styles.row}>
        <Touchable
          aria-label={prayer.title}
          onPress={() => router.push(`/prayers/${prayer.id}`)}
          style={styles.main}
        >
          {!isCramped && <PrayerThumbnail prayer={prayer} />}
          <Text variant="reading">{prayer.title}</Text>
        </Touchable>
        <PrayerStar prayer={prayer} />
      </View>
    </Ruled>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.s,
  },
});
