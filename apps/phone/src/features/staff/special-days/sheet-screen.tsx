import { EventDate, type DaySheet, type ParishSummary } from '@parish/contract';
import { SheetDraft, useSheetEditor } from '@parish/editing';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../../data/use-services';
import { useFormat } from '../../../i18n/use-format';
import { useLanguage } from '../../../i18n/use-language';
import { NotFoundScreen } from '../../../ui/not-found-screen';
import { Notice } from '../../../ui/notice';
import { QueryFallback } from '../../../ui/query-fallback';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { RestoredDraftNotice } from '../../account/restored-draft-notice';
import { useDraftStorage } from '../../account/use-draft-storage';
import { refreshEvents } from '../events/event-queries';
import { useWaitingIntentions, WaitingIntentions } from '../events/waiting-intentions';
import { StaffOnlyScreen } from '../staff-only-screen';
import { useStaffParish } from '../use-staff-parish';
import { DaySection } from './day-section';
import { sheetKey, useDaySheet } from './queries';
import { SaveActions } from './save-actions';
import { TellParish } from './tell-parish';

interface Props {
  parish: ParishSummary;
  date: string;
}

export function SheetScreen() {
  const parish = useStaffParish();
  const date = EventDate.safeParse(useLocalSearchParams().date).data;

  if (!parish) return <StaffOnlyScreen />;

  return date ? <SheetLoader key={date} parish={parish} date={date} /> : <NotFoundScreen />;
}

function SheetLoader({ parish, date }: Props) {
  const { t } = useTranslation();
  const query = useDaySheet(parish.id, date);

  // The sheet shows these, which need not wait for it.
  useWaitingIntentions(parish.id);

  return (
    <Screen title={t('staffDays.sheetTitle')} onRefresh={query.refetch}>
      {query.data ? (
        <Sheet parish={parish} date={date} sheet={query.data} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}

function Sheet({ parish, date, sheet }: Props & { sheet: DaySheet }) {
  const { t } = useTranslation();
  const services = useServices();
  const { api, device, queryClient } = services;
  const language = useLanguage();
  const format = useFormat();

  const editor = useSheetEditor({
    api,
    sheet,
    language,
    parishId: parish.id,
    newId: device.newId,
    storage: useDraftStorage(`day/${parish.id}/${sheet.date}.v1`, SheetDraft),
    onOutcome({ latest, isSaved }) {
      queryClient.setQueryData(sheetKey(parish.id, date, language), latest);
      void refreshEvents(services, parish.id);
      if (isSaved) device.toast(t('staffDays.saved'), 'done');
    },
  });

  return (
    <>
      <View>
        <Text role="heading" variant="display">
          {sheet.name ?? format.date(date, 'day')}
        </Text>
        <Text tone="faded">{t('staffDays.hint')}</Text>
      </View>
      <RestoredDraftNotice restored={editor.restored} describe={editor.describe} />
      {editor.isFromLastYear && (
        <Notice icon="information-circle-outline">{t('staffDays.fromLastYear')}</Notice>
      )}
      {editor.days.map((day) => (
        <DaySection key={day.date} editor={editor} day={day} parishId={parish.id} />
      ))}
      {editor.lacksFeastMass && <Text variant="strong">{t('staffDays.noFeastMass')}</Text>}
      <WaitingIntentions parishId={parish.id} dates={editor.days.map((day) => day.date)} />
      {editor.needsSaving ? (
        <SaveActions editor={editor} />
      ) : (
        <TellParish parish={parish} sheet={sheet} />
      )}
    </>
  );
}
