import type { Occurrence } from '@parish/contract';
import { describeSeason, dotted, laterDayLabel, nightOf, titleIn } from '@parish/presentation';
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
  const { category, start, localDate, allDay, routine, weekOfMonth, cancelled } = occurrence;

  const title = titleIn(occurrence, language);
  const repeatsHeading = title === t(`events.category.${category}`);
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
