import type { Channel, MessageDraft, TestResult } from '@parish/contract';
import type { ComposerSurprise, MessageComposer } from '@parish/editing';
import { missedCauseWords } from '@parish/presentation';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../../../i18n/use-error-message';
import { useLanguage } from '../../../../i18n/use-language';
import { Callout } from '../../../../ui/callout';
import { Notice } from '../../../../ui/notice';
import { Text } from '../../../../ui/text';
import { useDraftWords } from './use-draft-words';

/** Says that the saved message is scheduled, or that it was and did not go. */
export function DraftStatusNotice({ draft }: { draft: MessageDraft | null }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { statusOf } = useDraftWords();

  if (draft?.missed) {
    const why = missedCauseWords[draft.missed.cause][language];

    return <Problem>{`${statusOf(draft)}\n${why}`}</Problem>;
  }

  if (draft?.status !== 'scheduled') return null;

  return (
    <Notice icon="time-outline">{`${statusOf(draft)}\n${t('messageDrafts.goesAsSaved')}`}</Notice>
  );
}

/** What came of the last button that was pressed. */
export function ReplyNotices({ composer }: { composer: MessageComposer }) {
  const { t } = useTranslation();
  const errorMessage = useErrorMessage();
  const { surprise, error, isSendInDoubt, testResult } = composer;

  return (
    <>
      {surprise && <SurpriseNotice surprise={surprise} />}
      {error && (
        <Problem>{isSendInDoubt ? t('messageDrafts.sendInDoubt') : errorMessage(error)}</Problem>
      )}
      {testResult && <TestResultNotice result={testResult} />}
    </>
  );
}

function SurpriseNotice({ surprise }: { surprise: ComposerSurprise }) {
  const { t } = useTranslation();

  if (surprise.kind !== 'clashed') {
    return <Problem>{t(`messageDrafts.surprises.${surprise.kind}`)}</Problem>;
  }

  const name = surprise.draft.savedBy ?? t('messageDrafts.aColleague');

  return (
    <>
      <Notice icon="people-outline">{t('messageDrafts.clashed', { name })}</Notice>
      {surprise.theirWords.length > 0 && (
        <Callout>
          <Text variant="label">{t('messageDrafts.theirWords')}</Text>
          <Text selectable>{surprise.theirWords.join('\n\n')}</Text>
        </Callout>
      )}
    </>
  );
}

function TestResultNotice({ result: { sent, failed } }: { result: TestResult }) {
  const { t } = useTranslation();
  const named = (list: Channel[]) => ({
    channels: list.map((channel) => t(`channels.${channel}`)).join(', '),
  });

  if (sent.length + failed.length === 0) {
    return <Problem>{t('messageDrafts.testUnreachable')}</Problem>;
  }

  return (
    <>
      {sent.length > 0 && (
        <Notice icon="checkmark">{t('messageDrafts.testSent', named(sent))}</Notice>
      )}
      {failed.length > 0 && <Problem>{t('messageDrafts.testFailed', named(failed))}</Problem>}
    </>
  );
}

function Problem({ children }: { children: string }) {
  return (
    <Notice icon="alert-circle-outline" tone="danger">
      {children}
    </Notice>
  );
}
