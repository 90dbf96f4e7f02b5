import { limits } from '@parish/contract';
import type { SheetDay, SheetEditor } from '@parish/editing';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useServices } from '../../../data/use-services';
import { useFormat } from '../../../i18n/use-format';
import { Chip, Chips } from '../../../ui/chip';
import { Icon } from '../../../ui/icon';
import { TextField } from '../../../ui/text-field';
import { space } from '../../../ui/theme';

export function AddTimes({ editor, day }: { editor: SheetEditor; day: SheetDay }) {
  const { t } = useTranslation();
  const { TimePicker } = useServices().device;
  const format = useFormat();
  const [isPicking, setIsPicking] = useState(false);
  const { text, isUnread } = editor.typedFor(day);
  const plus = <Icon name="add" size={18} />;

  function openPicker() {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  function pick(clock: string) {
    setIsPicking(false);
    editor.addAt(day.date, clock);
  }

  return (
    <View style={{ gap: space.xs, paddingTop: space.m }}>
      <TextField
        label={t('staffDays.addTimes', { date: format.date(day.date, 'monthAndDay') })}
        placeholder={t('staffDays.addExample')}
        autoCorrect={false}
        returnKeyType="done"
        maxLength={limits.descriptionLength}
        value={text}
        error={isUnread ? t('staffDays.unread') : undefined}
        onChangeText={(typed) => editor.type(day.date, typed)}
        onSubmitEditing={() => editor.addTyped(day.date)}
      />
      <Chips>
        {text === '' ? (
          <Chip
            label={t('staffDays.pickTime')}
            leading={<Icon name="time-outline" size={18} />}
            onPress={openPicker}
          />
        ) : (
          <Chip
            label={t('staffDays.add')}
            leading={plus}
            onPress={() => editor.addTyped(day.date)}
          />
        )}
        {editor.offersFor(day).map((time, index) => (
          <Chip
            key={index}
            label={`${format.time(time.start)} ${time.title}`}
            spokenLabel={`${t('staffDays.add')}: ${format.time(time.start)} ${time.title}`}
            leading={plus}
            onPress={() => editor.add(time)}
          />
        ))}
      </Chips>
      {isPicking && (
        <TimePicker
          value={day.rows.at(-1)?.start.slice(11) ?? '09:00'}
          locale={format.locale}
          labels={{
            title: t('staffDays.pickTime'),
            confirm: t('common.done'),
            cancel: t('common.cancel'),
          }}
          onPick={pick}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}
