import { DayReadings } from '@parish/contract';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../data/current-time';
import { readReply, replyKey } from '../../data/saved-replies';
import { useServices } from '../../data/use-services';
import { useLanguage } from '../../i18n/use-language';
import { Icon } from '../../ui/icon';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useDevotional } from '../devotional/use-devotional';
import { useCalendarRegion } from '../favorites/use-favorites';
import { readingsHref } from '../readings/readings-params';
import { readingsKey } from '../readings/use-readings';

const linesAmongSeveral = 3;

/** Each of today's saints and feasts, optional ones included. A plain weekday draws nothing. */
export function SaintOfTheDay() {
  const { t } = useTranslation();
  const router = useRouter();
  const date = useToday();
  const saints = useSaints(date);

  if (saints.length === 0) return null;

  const heading = saints.some(({ isFeast }) => isFeast)
    ? t('home.feastOfTheDay')
    : t('home.saintOfTheDay', { count: saints.length });

  return (
    <Section title={heading}>
      {saints.map(({ celebrationId, title, text }) => (
        <Touchable
          key={celebrationId}
          role="link"
          onPress={() => router.push(readingsHref({ date, celebrationId }))}
          style={styles.saint}
        >
          <View style={styles.name}>
            <Text variant="title">{title}</Text>
            <Icon name="chevron-forward" tone="faded" size={18} />
          </View>
          <Text
            variant="reading"
            scale={0.9}
            numberOfLines={saints.length > 1 ? linesAmongSeveral : undefined}
          >
            {text}
          </Text>
        </Touchable>
      ))}
    </Section>
  );
}

/**
 * They come with the devotional, which Home fetches anyway, so they cost no request. Until that
 * arrives, and with no signal, they come from the saved readings.
 */
function useSaints(date: string) {
  const { cache } = useServices().device;
  const savedReadings = replyKey(readingsKey(date, useCalendarRegion(), useLanguage()));
  const devotional = useDevotional(date).data;

  return devotional?.saints ?? readReply(cache, savedReadings, DayReadings)?.saints ?? [];
}

const styles = StyleSheet.create({
  saint: { gap: space.xs, paddingTop: space.xs, paddingBottom: space.m },
  name: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.m,
  },
});
