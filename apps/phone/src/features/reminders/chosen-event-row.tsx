import { dotted } from '@parish/presentation';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow, useToday } from '../../data/current-time';
import { useFormat } from '../../i18n/use-format';
import { IconButton } from '../../ui/icon-button';
import { Ruled } from '../../ui/row';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { cancellationOf } from '../events/cancellation';
import { hasStarted } from '../events/occurrences';
import { useParishName } from '../favorites/use-favorites';
import { chosenOccurrences } from './chosen-occurrences';
import type { EventChoice } from './reminder-choices';
import { useOccurrencesAround } from './use-occurrences-around';
import { useChooseReminders } from './use-reminder-choices';

/** A chosen event with its next date. A single date that has passed is not shown. */
export function ChosenEventRow({ choice }: { choice: EventChoice }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const today = useToday();
  const choose = useChooseReminders();
  const parishNameOf = useParishName();
  const { parish, date } = choice;
  const query = useOccurrencesAround(parish.id, choice.eventId, date);

  const next = chosenOccurrences(choice, query.occurrences).find((each) => !hasStarted(each, now));
  const title = next?.title ?? choice.title;

  if (!next && date !== null && date < today) return null;

  function when() {
    if (!next) return query.isLoaded && t('reminders.nothingComing');

    return dotted(
      format.startDay(next),
      next.allDay ? t('events.allDay') : format.parishTime(next.start, parish.timezone),
      next.cancelled && cancellationOf(t, next),
    );
  }

  return (
    <Ruled>
      <View style={styles.row}>
        <View accessible style={styles.words}>
          <Text variant="strong">{title}</Text>
          <Text variant="caption" tone="faded">
            {dotted(date === null && t('reminders.repeating'), when())}
          </Text>
          <Text variant="caption" tone="accent">
            {parishNameOf({ parishId: parish.id, parishName: parish.name })}
          </Text>
        </View>
        <IconButton
          icon="trash-outline"
          label={t('reminders.remove', { title })}
          onPress={() => choose.removeEvent(choice)}
        />
      </View>
    </Ruled>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.m },
  words: { flex: 1 },
});
