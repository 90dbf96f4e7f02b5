import type { Occurrence, ParishSummary } from '@parish/contract';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { dotted } from '../../ui/dotted';
import { Icon } from '../../ui/icon';
import { Ruled } from '../../ui/row';
import { Text } from '../../ui/text';
import { space, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { VigilLink } from '../liturgy/vigil-link';
import { languageName } from './language-name';
import { occurrenceHref, startTimeOf } from './occurrence-href';

interface Props {
  occurrence: Occurrence;
  parish: ParishSummary;
  /** For a list that mixes parishes. */
  namesParish: boolean;
  /** For a list that has no heading for each day. */
  day?: string;
}

export function OccurrenceRow({ occurrence, parish, namesParish, day }: Props) {
  const { t } = useTranslation();
  const router = useRouter();
  const theme = useTheme();
  const format = useFormat();
  const { title, category, start, cancelled, language, location } = occurrence;

  const categoryName = t(`events.category.${category}`);
  const details = dotted(
    !title.includes(categoryName) && categoryName,
    languageName(t, language),
    location,
  );

  return (
    <Ruled>
      <View style={[styles.entry, { borderColor: theme.category[category] }]}>
        <Touchable
          onPress={() => router.push(occurrenceHref(occurrence, parish))}
          style={styles.row}
        >
          <View style={styles.words}>
            <View style={styles.headline}>
              <Text variant="strong" style={cancelled && styles.struck}>
                {dotted(day, format.parishTime(start, parish.timezone))}
              </Text>
              <Text style={cancelled && styles.struck}>{title}</Text>
            </View>
            {cancelled && (
              <Text variant="label" tone="danger">
                {t('events.cancelled')}
              </Text>
            )}
            {details !== '' && (
              <Text variant="caption" tone="faded">
                {details}
              </Text>
            )}
            {namesParish && (
              <Text variant="caption" tone="accent">
                {parish.name}
              </Text>
            )}
          </View>
          <Icon
            name={category === 'mass' ? 'book-outline' : 'chevron-forward'}
            tone="faded"
            size={18}
          />
        </Touchable>
        {category === 'mass' && !cancelled && (
          <VigilLink
            date={occurrence.localDate}
            massTime={startTimeOf(occurrence)}
            region={parish.calendarRegion}
          />
        )}
      </View>
    </Ruled>
  );
}

const styles = StyleSheet.create({
  entry: { borderLeftWidth: 4, marginVertical: space.s, paddingLeft: space.m },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  words: { flex: 1 },
  headline: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s },
  struck: { textDecorationLine: 'line-through' },
});
