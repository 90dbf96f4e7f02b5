import { zodResolver } from '@hookform/resolvers/zod';
import { limits, NewTimeReport, type Parish } from '@parish/contract';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useServices } from '../../data/use-services';
import { Button } from '../../ui/button';
import { FormField } from '../../ui/form-field';
import { QueryFallback } from '../../ui/query-fallback';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { RestoredDraftNotice } from '../account/restored-draft-notice';
import { useKeptDraft } from '../account/use-kept-draft';
import { useParish } from '../parishes/use-parish';
import { NotSentNotice } from './not-sent-notice';
import { ParishHeading } from './parish-heading';

export function ReportScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useParish(id);

  return (
    <Screen
      title={t(query.data?.massTimesUnknown ? 'times.report.missingTitle' : 'times.report.title')}
    >
      {query.data ? <ReportForm parish={query.data} /> : <QueryFallback query={query} />}
    </Screen>
  );
}

// The id is kept with the draft, so that Send after a lost reply or a crash makes no second report.
const ReportDraft = z.object({ id: z.string(), text: z.string() });

function ReportForm({ parish }: { parish: Parish }) {
  const { t } = useTranslation();
  const { api, device } = useServices();
  const router = useRouter();

  const form = useForm({
    resolver: zodResolver(NewTimeReport),
    defaultValues: { id: device.newId(), text: '' },
  });
  const { forgetDraft, restored } = useKeptDraft({
    name: `report/${parish.id}.v1`,
    schema: ReportDraft,
    form,
  });

  const sending = useMutation({
    mutationFn: (report: NewTimeReport) => api.reportTimes(parish.id, report),
    onSuccess() {
      forgetDraft();
      device.toast(t('times.report.sent'), 'done');
    },
  });
  const send = form.handleSubmit((report) =>
    sending.mutate(report, { onSuccess: () => router.back() }),
  );

  return (
    <>
      <ParishHeading parish={parish} />
      <RestoredDraftNotice
        restored={restored}
        describe={({ text }) => ({ [t('common.draftText')]: text })}
      />
      <FormField
        control={form.control}
        name="text"
        label={t(parish.massTimesUnknown ? 'times.report.missingLabel' : 'times.report.label')}
        invalid={t('times.report.invalid', { limit: limits.descriptionLength })}
        multiline
      />
      <Text variant="caption" tone="faded">
        {t(parish.hasStaff ? 'times.report.readByStaff' : 'times.report.readByPublisher')}{' '}
        {t('times.report.private')}
      </Text>
      <NotSentNotice error={sending.error} tooMany={t('times.report.tooMany')} />
      <Button label={t('times.report.send')} busy={sending.isPending} onPress={() => void send()} />
    </>
  );
}
