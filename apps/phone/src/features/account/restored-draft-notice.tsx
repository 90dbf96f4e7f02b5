import { draftDifferences, type FieldWords, type RestoredDraft } from '@parish/presentation';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '../../i18n/use-language';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { useConfirm } from '../../ui/use-confirm';

interface Props<Values> {
  restored: RestoredDraft<Values> | undefined;
  describe: (values: Values) => FieldWords;
}

/** Says that an editor opened with a draft, so that an abandoned change is not saved unseen. */
export function RestoredDraftNotice<Values>({ restored, describe }: Props<Values>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const confirm = useConfirm();

  if (!restored) return null;

  const { saved, draft, discard } = restored;
  const differences = draftDifferences(describe(saved), describe(draft), language);
  if (differences.length === 0) return null;

  async function askThenDiscard() {
    if (await confirm({ title: t('staff.discardTitle'), action: t('staff.discard') })) discard();
  }

  return (
    <View>
      <Notice icon="create-outline">
        {[t('common.draftRestored'), ...differences.map((line) => `• ${line}`)].join('\n')}
      </Notice>
      <Button variant="plain" label={t('common.startOver')} onPress={() => void askThenDiscard()} />
    </View>
  );
}
