import { wallTimeAt, type DaySheet, type ParishSummary, type ToldSheet } from '@parish/contract';
import { sheetMessage } from '@parish/editing';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/use-format';
import { useLanguage } from '../../../i18n/use-language';
import { Button } from '../../../ui/button';
import { Notice } from '../../../ui/notice';
import { Text } from '../../../ui/text';
import { OnlineOnly } from '../online-only';
import { useRowDetails } from './use-row-details';

export function TellParish({ parish, sheet }: { parish: ParishSummary; sheet: DaySheet }) {
  const { t } = useTranslation();
  const router = useRouter();
  const format = useFormat();
  const language = useLanguage();
  const detailsOf = useRowDetails(parish.id);
  const { date, version, told } = sheet;

  function compose() {
    const source: ToldSheet = { sheetDate: date, sheetVersion: version };
    const message = sheetMessage(sheet, { language, detailsOf });
    // The composer keeps a draft for each topic, and one written from older times must not return.
    const topic = `day-${date}-${version}`;

    router.push({
      pathname: '/staff/[parishId]/messages/new',
      params: { parishId: parish.id, topic, ...source, ...message },
    });
  }

  function whenOf(instant: string) {
    const time = wallTimeAt(new Date(instant), parish.timezone);

    return { date: format.date(time, 'monthAndDay'), time: format.time(time) };
  }

  return (
    <>
      {told ? (
        <Notice icon={told.changedSince ? 'alert-circle-outline' : 'checkmark-circle-outline'}>
          {t(told.changedSince ? 'staffDays.changedSinceTold' : 'staffDays.told', whenOf(told.at))}
        </Notice>
      ) : (
        <Text tone="faded">{t('staffDays.notTold')}</Text>
      )}
      <OnlineOnly>
        <Button
          variant={told && !told.changedSince ? 'outlined' : 'filled'}
          icon="megaphone-outline"
          label={t(told ? 'staffDays.tellAgain' : 'staffEvents.tellParish')}
          onPress={compose}
        />
      </OnlineOnly>
    </>
  );
}
