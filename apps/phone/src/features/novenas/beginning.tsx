import type { Artwork } from '@parish/contract';
import { customaryStartOf, type Novena } from '@parish/liturgy/novenas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToday } from '../../data/current-time';
import { useServices } from '../../data/use-services';
import { useFormat } from '../../i18n/use-format';
import { useLanguage } from '../../i18n/use-language';
import { Button } from '../../ui/button';
import { Frontispiece } from '../../ui/frontispiece';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { ReminderFields } from './reminder-fields';

interface Props {
  id: string;
  title: string;
  artwork: Artwork | null;
  /** Absent for a prayer that is to be prayed as a novena. */
  novena?: Novena;
}

export function Beginning({ id, title, artwork, novena }: Props) {
  const { t } = useTranslation();
  const { novenas } = useServices();
  const format = useFormat();
  const language = useLanguage();
  const today = useToday();
  const [reminderTime, setReminderTime] = useState<string | null>(null);

  const customaryStart = novena && customaryStartOf(novena, today);

  function begin(startsOn: string) {
    novenas.save({ id, title, startsOn, prayedOn: [], reminderTime });
  }

  return (
    <Screen title={t('novenas.detailTitle')}>
      <Frontispiece artwork={artwork} />
      <View style={{ gap: space.s }}>
        <Text role="heading" variant="display">
          {title}
        </Text>
        <Text variant="aside" tone="faded">
          {novena?.[language].about ?? t('novenas.aboutOnePrayer')}
        </Text>
        <ReminderFields time={reminderTime} onChange={setReminderTime} />
      </View>
      <View style={{ gap: space.s }}>
        <Button label={t('novenas.beginToday')} onPress={() => begin(today)} />
        {customaryStart !== undefined && customaryStart !== today && (
          <Button
            variant="outlined"
            label={t(customaryStart > today ? 'novenas.beginOn' : 'novenas.catchUpFrom', {
              date: format.date(customaryStart, 'monthAndDay'),
            })}
            onPress={() => begin(customaryStart)}
          />
        )}
      </View>
    </Screen>
  );
}
