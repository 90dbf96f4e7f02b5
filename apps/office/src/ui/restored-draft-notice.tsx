import { Alert, Button, List, Stack } from '@mantine/core';
import { draftDifferences, type FieldWords, type RestoredDraft } from '@parish/presentation';
import { mayDiscardWork } from './unsaved-work';

interface Props<Values> {
  restored: RestoredDraft<Values> | undefined;
  describe: (values: Values) => FieldWords;
}

/** Says that an editor opened with a draft, so that an abandoned change is not saved unseen. */
export function RestoredDraftNotice<Values>({ restored, describe }: Props<Values>) {
  if (!restored) return null;

  const { saved, draft, discard } = restored;
  const differences = draftDifferences(describe(saved), describe(draft), 'en');
  if (differences.length === 0) return null;

  async function askThenDiscard() {
    if (await mayDiscardWork(true)) discard();
  }

  return (
    <Alert role="status" title="Your unfinished draft was restored">
      <Stack gap="sm" align="flex-start">
        <List size="sm">
          {differences.map((line) => (
            <List.Item key={line}>{line}</List.Item>
          ))}
        </List>
        <Button variant="default" size="compact-sm" onClick={() => void askThenDiscard()}>
          Discard and start over
        </Button>
      </Stack>
    </Alert>
  );
}
