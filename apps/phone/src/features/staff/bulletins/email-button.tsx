import { useEmailing, type OpenEdition } from '@parish/editing';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../data/use-services';
import { Button } from '../../../ui/button';
import { ErrorNotice } from '../../../ui/error-notice';
import { useConfirm } from '../../../ui/use-confirm';
import { usePublishingWords } from './use-publishing-words';
import { showAsSaved, staffBulletinQuery } from './use-staff-bulletins';

/** Emails a published edition or, once that is done, opens the email's report. */
export function EmailButton({ edition }: { edition: OpenEdition }) {
  const { t } = useTranslation();
  const router = useRouter();
  const confirm = useConfirm();
  const services = useServices();
  const words = usePublishingWords();
  const { parishId, emailId } = edition.bulletin;
  const { queryKey } = staffBulletinQuery(services, edition.bulletin);

  const { reach, isChanged, isPending, error, send } = useEmailing(edition, {
    api: services.api,
    showAsSaved: (saved) => showAsSaved(services, saved),
    reload: () => services.queryClient.invalidateQueries({ queryKey }),
  });

  async function ask() {
    const agreed = await confirm({
      title: t('staffBulletins.emailTitle'),
      message: words.reach(reach),
      action: t('staffBulletins.sendEmail'),
      isDestructive: false,
    });

    if (agreed) send();
  }

  if (emailId) {
    return (
      <Button
        variant="outlined"
        label={t('staffBulletins.emailReport')}
        onPress={() => router.push(`/staff/${parishId}/messages/${emailId}`)}
      />
    );
  }

  return (
    <>
      <ErrorNotice error={error} />
      {reach !== 0 && !isChanged && (
        <Button
          variant="outlined"
          label={t('staffBulletins.email')}
          busy={isPending}
          onPress={() => void ask()}
        />
      )}
    </>
  );
}
