import { stageOf, withLastDayUndone } from '@parish/liturgy/novenas';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../data/current-time';
import { useServices } from '../../data/use-services';
import { useLanguage } from '../../i18n/use-language';
import { Button } from '../../ui/button';
import { LiveText } from '../../ui/live-text';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { useConfirm } from '../../ui/use-confirm';
import { novenaTitleOf, type BegunNovena } from '../prayers/begun-novenas';
import { Candles } from './candles';
import { NextDay } from './next-day';
import { ReminderFields } from './reminder-fields';
import { useNovenaStatus } from './use-begun-novenas';

export function UnderWay({ begun }: { begun: BegunNovena }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { novenas } = useServices();
  const language = useLanguage();
  const confirm = useConfirm();
  const statusOf = useNovenaStatus();
  const stage = stageOf(begun, useToday());
  const [isCatchingUp, setIsCatchingUp] = useState(false);

  const daysPrayed = begun.prayedOn.length;

  function close() {
    router.dismissTo('/novenas');
    novenas.remove(begun.id);
  }

  async function askThenStop() {
    const isSure = await confirm({
      title: t('novenas.stopQuestion'),
      message: t('novenas.stopMessage'),
      action: t('novenas.stop'),
    });

    if (isSure) novenas.remove(begun.id);
  }

  return (
    <Screen title={t('novenas.detailTitle')}>
      <View style={styles.heading}>
        <Text role="heading" variant="display" style={styles.centered}>
          {novenaTitleOf(begun, language)}
        </Text>
        <Candles lit={daysPrayed} />
        <LiveText variant="rubric" tone="accent" style={styles.centered}>
          {statusOf(begun)}
        </LiveText>
      </View>

      {stage === 'due' || isCatchingUp ? (
        <NextDay begun={begun} />
      ) : (
        <Text variant="reading" style={styles.centered}>
          {t(`novenas.stages.${stage}`)}
        </Text>
      )}
      {stage === 'behind' && !isCatchingUp && (
        <Button
          variant="outlined"
          label={t('novenas.catchUp', { day: daysPrayed + 1 })}
          onPress={() => setIsCatchingUp(true)}
        />
      )}

      {stage === 'complete' ? (
        <Button label={t('novenas.close')} onPress={close} />
      ) : (
        <ReminderFields
          time={begun.reminderTime}
          onChange={(reminderTime) => novenas.save({ ...begun, reminderTime })}
        />
      )}

      <View>
        {daysPrayed > 0 && (
          <Button
            variant="plain"
            label={t('novenas.undo', { day: daysPrayed })}
            onPress={() => novenas.save(withLastDayUndone(begun))}
          />
        )}
        {stage !== 'complete' && (
          <Button
            variant="plain"
            tone="faded"
            label={t('novenas.stop')}
            onPress={() => void askThenStop()}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.m },
  centered: { textAlign: 'center' },
});
