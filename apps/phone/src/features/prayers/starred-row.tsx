import type { Prayer } from '@parish/contract';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../data/use-services';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { space, useIsCramped, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { usePageWidth } from '../../ui/use-page-width';
import { PrayerThumbnail } from './prayer-thumbnail';

export function StarredRow({ prayers }: { prayers: Prayer[] }) {
  const { t } = useTranslation();
  const router = useRouter();
  const theme = useTheme();
  const isCramped = useIsCramped();
  const width = usePageWidth();
  const { prayerIds } = useStore(useServices().stars.store);

  // A long title wraps, and leaves the edge of the next card in sight.
  const maxWidth = width * 0.8;

  // Newest first, so that a prayer is visible without scrolling as soon as it is starred.
  const starred = prayerIds
    .flatMap((id) => prayers.find((prayer) => prayer.id === id) ?? [])
    .reverse();

  if (starred.length === 0) {
    return (
      <Section title={t('prayers.starred')}>
        <Text tone="faded" style={styles.empty}>
          {t('prayers.noneStarred')}
        </Text>
      </Section>
    );
  }

  return (
    <Section title={t('prayers.starred')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.row}
        contentContainerStyle={styles.cards}
      >
        {starred.map((prayer) => (
          <Touchable
            key={prayer.id}
            aria-label={t('prayers.starredPrayer', { title: prayer.title })}
            onPress={() => router.push(`/prayers/${prayer.id}`)}
            style={[
              styles.card,
              { maxWidth, backgroundColor: theme.raised, borderColor: theme.hairline },
            ]}
          >
            {!isCramped && <PrayerThumbnail prayer={prayer} />}
            <Text variant="reading" style={styles.title}>
              {prayer.title}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  // As tall as a card, so that the first star does not move the list under the thumb.
  empty: { minHeight: 54 },
  row: { marginHorizontal: -space.l },
  cards: { gap: space.s, paddingHorizontal: space.l },
  card: { flexDirection: 'row', alignItems: 'center', borderWidth: 1 },
  title: { paddingHorizontal: space.m },
});
