import type { CalendarDay } from '@parish/liturgy/vocabulary';
import { dark } from '@parish/presentation/palettes';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useToday } from '../../data/current-time';
import { useFormat } from '../../i18n/use-format';
import { ArtCredit } from '../../ui/picture';
import { Ribbon } from '../../ui/ribbon';
import { Text } from '../../ui/text';
import { TextLink } from '../../ui/text-link';
import { space } from '../../ui/theme';
import { useDevotional } from '../devotional/use-devotional';
import { useCalendarRegion } from '../favorites/use-favorites';
import { celebrationFacts } from '../liturgy/celebration-heading';
import { Observance } from '../liturgy/observance';
import { useCalendarDay } from '../liturgy/use-calendar-days';
import { readingsHref } from '../readings/readings-params';
import { DayCover } from './day-cover';

// The lines around the title grow no more than it does, or they would hide the whole picture.
const mostGrowth = 1.5;

export function TodayCard() {
  const { t } = useTranslation();
  const router = useRouter();
  const format = useFormat();
  const date = useToday();
  const day = useCalendarDay(date, useCalendarRegion());
  const { painting, onError } = usePainting(date);

  return (
    <View>
      <DayCover painting={painting} onError={onError}>
        <Text
          role="heading"
          variant="rubric"
          maxFontSizeMultiplier={mostGrowth}
          style={styles.onCover}
        >
          {format.date(date, 'day')}
        </Text>
        {day && <Celebration day={day} />}
      </DayCover>
      <View style={styles.underCover}>
        <View style={styles.words}>
          {painting && <ArtCredit artwork={painting} />}
          {day && <Observance day={day} />}
          <TextLink
            label={t('home.todaysReadings')}
            onPress={() => router.push(readingsHref({ date }))}
          />
        </View>
        {day && <Ribbon colour={day.celebrations[0].colour} length={ribbonLength} />}
      </View>
    </View>
  );
}

// As long as the link and a credit of two lines, so that the page stays still when a credit arrives.
const ribbonLength = 84;

/**
 * It comes with the devotional, which Home fetches anyway. One whose file cannot be loaded is
 * dropped until the devotional is next fetched.
 */
function usePainting(date: string) {
  const { data, dataUpdatedAt } = useDevotional(date);
  const [failedAt, setFailedAt] = useState<number>();

  return {
    painting: failedAt === dataUpdatedAt ? undefined : (data?.painting ?? undefined),
    onError: () => setFailedAt(dataUpdatedAt),
  };
}

// A long title is set smaller, which keeps the next Mass on a small phone's first screen.
function titleScale(title: string, width: number) {
  const pointsPerLetter = width / title.length;
  if (pointsPerLetter >= 14) return 1;

  return pointsPerLetter >= 8 ? 0.82 : 0.68;
}

function Celebration({ day }: { day: CalendarDay }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const [celebration] = day.celebrations;
  const scale = titleScale(celebration.title, width);

  return (
    <>
      <Text role="heading" variant="display" scale={scale} style={styles.onCover}>
        {celebration.title}
      </Text>
      <Text variant="caption" maxFontSizeMultiplier={mostGrowth} style={styles.onCover}>
        {celebrationFacts(t, celebration, day)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  onCover: { color: dark.ink },
  underCover: { flexDirection: 'row', gap: space.m },
  words: { flex: 1, justifyContent: 'center', paddingTop: space.s },
});
