import {
  isCancelledOn,
  isFitTitle,
  type SheetDay,
  type SheetEditor,
  type SheetRow,
} from '@parish/editing';
import { dotted } from '@parish/presentation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../i18n/use-format';
import { Icon } from '../../../ui/icon';
import { IconButton } from '../../../ui/icon-button';
import { Ruled } from '../../../ui/row';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/theme';
import { ToggleRow } from '../../../ui/toggle-row';
import { Touchable } from '../../../ui/touchable';
import { TimeFields } from './time-fields';
import { useRowDetails } from './use-row-details';

interface Props {
  editor: SheetEditor;
  day: SheetDay;
  row: SheetRow;
  parishId: string;
}

export function TimeRow({ editor, day, row, parishId }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const detailsOf = useRowDetails(parishId);
  const { title, origin, isOn, mayCountForFeast, mayBePassionLiturgy } = row;
  const [isOpen, setIsOpen] = useState(!isFitTitle(title));

  const withoutHour = t(row.allDay ? 'events.allDay' : 'staffDays.continues');
  const hour = row.hasHour ? format.time(row.start) : withoutHour;
  const categoryName = t(`events.category.${row.category}`);
  const details = dotted(
    origin === 'regular' && t('staffDays.regular'),
    !title.includes(categoryName) && categoryName,
    ...detailsOf(row),
  );
  const marks = dotted(
    !isOn &&
      t(isCancelledOn(editor.sheet, row) ? 'staffDays.cancelled' : 'staffDays.toBeCancelled'),
    mayCountForFeast && row.countsForFeast && t('staffDays.countsForFeast'),
    mayBePassionLiturgy && row.passionLiturgy && t('staffDays.passionLiturgy'),
  );

  return (
    <Ruled>
      <View style={styles.row}>
        <Touchable
          role="checkbox"
          aria-checked={isOn}
          onPress={() => editor.setOn(day, [row], !isOn)}
          style={styles.main}
        >
          <Icon name={isOn ? 'checkbox' : 'square-outline'} tone={isOn ? 'accent' : 'faded'} />
          <View style={styles.words}>
            <Text tone={isOn ? 'ink' : 'faded'} style={!isOn && styles.struck}>
              <Text variant="strong" tone={isOn ? 'ink' : 'faded'}>
                {hour}
              </Text>{' '}
              {title}
            </Text>
            {details !== '' && (
              <Text variant="caption" tone="faded">
                {details}
              </Text>
            )}
            {marks !== '' && (
              <Text variant="label" tone={isOn ? 'accent' : 'danger'}>
                {marks}
              </Text>
            )}
          </View>
        </Touchable>
        {(origin === 'added' || mayCountForFeast || mayBePassionLiturgy) && (
          <IconButton
            icon={isOpen ? 'chevron-up' : 'create-outline'}
            label={`${t('staffEvents.change')}: ${hour} ${title}`}
            selected={isOpen}
            onPress={() => setIsOpen(!isOpen)}
          />
        )}
      </View>

      {isOpen && (
        <View style={styles.fields}>
          {mayCountForFeast && (
            <ToggleRow
              label={t('staffDays.countsForFeast')}
              value={row.countsForFeast}
              onChange={(countsForFeast) => editor.edit(row, { countsForFeast })}
            />
          )}
          {mayBePassionLiturgy && (
            <ToggleRow
              label={t('staffDays.passionLiturgy')}
              value={row.passionLiturgy}
              onChange={(passionLiturgy) => editor.edit(row, { passionLiturgy })}
            />
          )}
          {origin === 'added' && (
            <TimeFields
              row={row}
              parishId={parishId}
              onChange={(edit) => editor.edit(row, edit)}
              onRemove={() => editor.setRemoved(row.key, true)}
            />
          )}
        </View>
      )}
    </Ruled>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1, flexDirection: 'row', gap: space.m, paddingVertical: space.m },
  words: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
  // The margin lays a switch's own hairline over the row's.
  fields: { paddingLeft: space.m, marginBottom: -1 },
});
