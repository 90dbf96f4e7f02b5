import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../data/current-time';
import { useFormat } from '../../i18n/use-format';
import { Ribbon } from '../../ui/ribbon';
import { Ruled } from '../../ui/row';
import { Rubric } from '../../ui/section';
import { TextLink } from '../../ui/text-link';
import { space } from '../../ui/theme';
import { useCalendarRegion } from '../favorites/use-favorites';
import { CelebrationHeading } from '../liturgy/celebration-heading';
import { useCalendarDay } from '../liturgy/use-calendar-days';
import { readingsHref } from '../readings/readings-params';

export function TodayCard() {
  const { t } = useTranslation();
  const router = useRouter();
  const format = useFormat();
  const date = useToday();
  const day = useCalendarDay(date, useCalendarRegion());

  return (
    <Ruled>
      <View style={styles.card}>
        <View style={styles.words}>
          <Rubric>{format.date(date, 'day')}</Rubric>
          {day && <CelebrationHeading day={day} celebration={day.celebrations[0]} />}
          <TextLink
            label={t('home.todaysReadings')}
            onPress={() => router.push(readingsHref({ date }))}
          />
        </View>
        {day && (
          <View style={styles.ribbon}>
            <Ribbon colour={day.celebrations[0].colour} length={116} />
          </View>
        )}
      </View>
    </Ruled>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: space.m, paddingBottom: space.xs },
  words: { flex: 1, gap: space.xs },
  // Across the page's margin, so that it hangs from the header.
  ribbon: { marginTop: -space.l },
});
