import type { Occurrence } from '@parish/contract';
import { languages } from '@parish/liturgy/vocabulary';
import { describeSeason, dotted, laterDayLabel, nightOf } from '@parish/presentation';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { useLanguage } from '../../i18n/use-language';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { cancellationOf } from '../events/cancellation';
import { languageName } from '../events/language-name';
import { UnconfirmedWarning } from '../events/unconfirmed-warning';
import { useOccurrenceTimes } from '../events/use-occurrence-times';

interface Props {
  occurrence: Occurrence;
  /** Which of its days the line stands for. */
  date: string;
  namesLanguage: boolean;
}

export function BoardTime({ occurrence, date, namesLanguage }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const timesOf = useOccurrenceTimes();
  const laterDay = laterDayLabel(occurrence, date, language);
  const { title, category, start, localDate, allDay, routine, weekOfMonth, cancelled } = occurrence;

  // Staff may write in another language than the reader's.
  const repeatsHeading = languages.some(
    (lng) => title === t(`events.category.${category}`, { lng }),
  );
  const needsTitle = !routine && !repeatsHeading;
  const weekday = format.date(localDate, 'weekday');
  const note = dotted(
    !laterDay && !allDay && nightOf(start, language),
    needsTitle && title,
    cancelled && cancellationOf(t, occurrence),
    weekOfMonth !== undefined && t(`times.weekOfMonth.${weekOfMonth}`, { weekday }),
    occurrence.season && describeSeason(occurrence.season, language),
    namesLanguage && languageName(t, occurrence.language),
    occurrence.church?.name,
    occurrence.location,
    !cancelled && occurrence.notes,
  );

  return (
    <View style={styles.time}>
      <Text variant="reading" style={cancelled && styles.struck}>
        {laterDay ?? (category === 'mass' && !allDay ? format.time(start) : timesOf(occurrence))}
      </Text>
      {note !== '' && (
        <Text variant="caption" tone={cancelled ? 'danger' : 'faded'}>
          {note}
        </Text>
      )}
      {occurrence.unconfirmed && <UnconfirmedWarning />}
    </View>
  );
}

const styles = StyleSheet.create({
  time: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.s },
  struck: { textDecorationLine: 'line-through' },
});
