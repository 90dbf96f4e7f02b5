import type { SheetDay, SheetEditor } from '@parish/editing';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../../i18n/use-format';
import { Button } from '../../../ui/button';
import { Rubric } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/theme';
import { ToggleRow } from '../../../ui/toggle-row';
import { AddTimes } from './add-times';
import { TimeRow } from './time-row';

interface Props {
  editor: SheetEditor;
  day: SheetDay;
  parishId: string;
}

export function DaySection({ editor, day, parishId }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { date, name, closed, isEve, rows } = day;
  const dayName = format.date(date, 'day');
  const regularTimes = rows.filter(({ origin, isOn }) => origin === 'regular' && isOn);

  return (
    <View style={{ paddingBottom: space.m }}>
      {editor.sheet.kind !== 'ordinary' && <Rubric>{dayName}</Rubric>}
      {name !== editor.sheet.name && (
        <Text variant="title">{isEve ? t('staffDays.eve') : name}</Text>
      )}
      {!isEve && (
        <ToggleRow
          label={t('staffDays.closed')}
          hint={closed ? t('staffDays.closedHint') : undefined}
          value={closed}
          onChange={(isClosed) => editor.setClosed(date, isClosed)}
        />
      )}
      {rows.map((row) => (
        <TimeRow key={row.key} editor={editor} day={day} row={row} parishId={parishId} />
      ))}
      {regularTimes.length > 1 && (
        <Button
          variant="plain"
          label={t('staffDays.cancelRegular')}
          spokenLabel={`${t('staffDays.cancelRegular')}: ${dayName}`}
          onPress={() => editor.setOn(day, regularTimes, false)}
        />
      )}
      {editor.removedFrom(day).map(({ id, title }) => (
        <Button
          key={id}
          variant="plain"
          icon="arrow-undo-outline"
          label={t('staffDays.putBack', { title })}
          onPress={() => editor.setRemoved(id, false)}
        />
      ))}
      <AddTimes editor={editor} day={day} />
    </View>
  );
}
