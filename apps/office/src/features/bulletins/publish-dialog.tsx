import { Checkbox, Text } from '@mantine/core';
import { WallTime, type Bulletin } from '@parish/contract';
import {
  hasTimePassed,
  useEmailReach,
  usePublishingChoice,
  type PublishingChoice,
} from '@parish/editing';
import { useState, type BaseSyntheticEvent } from 'react';
import { useClock } from '../../data/clock';
import { useServices } from '../../data/services';
import { useGrant } from '../../data/use-grant';
import { FormDialog } from '../../ui/form-dialog';
import { LaterField } from '../../ui/later-field';
import { reachWords } from './reach-words';

type Answer = (choice: PublishingChoice | undefined) => void;

/** `ask` opens `dialog`. What was chosen is kept for a second try, until `reset`. */
export function usePublishDialog(bulletin: Bulletin) {
  const { choice, change, reset } = usePublishingChoice(bulletin);
  const [question, setQuestion] = useState<{ resolve: Answer }>();

  const ask = () => new Promise((resolve: Answer) => setQuestion({ resolve }));

  const answer: Answer = (chosen) => {
    question?.resolve(chosen);
    setQuestion(undefined);
    if (!chosen) reset();
  };

  const dialog = question && (
    <PublishDialog bulletin={bulletin} choice={choice} onChange={change} onAnswer={answer} />
  );

  return { ask, dialog, reset };
}

interface Props {
  bulletin: Bulletin;
  choice: PublishingChoice;
  onChange: (changes: Partial<PublishingChoice>) => void;
  onAnswer: Answer;
}

function PublishDialog({ bulletin, choice, onChange, onAnswer }: Props) {
  const clock = useClock();
  const { timezone } = useGrant().parish;
  const reach = useEmailReach(useServices().api, bulletin.parishId);
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const { email, publishAt } = choice;
  const isHalfTyped = !WallTime.nullable().safeParse(publishAt).success;

  async function submit(event: BaseSyntheticEvent) {
    event.preventDefault();
    setWasSubmitted(true);

    if (!isHalfTyped && !hasTimePassed(publishAt, clock.now(), timezone)) onAnswer(choice);
  }

  return (
    <FormDialog
      title="Publish this edition?"
      submitLabel={publishAt === null ? 'Publish' : 'Schedule'}
      hasWork={false}
      isSaving={false}
      error={null}
      onSubmit={submit}
      onClose={() => onAnswer(undefined)}
    >
      <Text>
        {bulletin.announced
          ? 'Anyone can read it again. Members get no second notification.'
          : 'Anyone can read it, and members get a notification.'}
      </Text>
      {bulletin.emailId ? (
        <Text>It has been emailed, and is not emailed again.</Text>
      ) : (
        <Checkbox
          size="md"
          label="Email this edition"
          description={reachWords(reach)}
          checked={email}
          disabled={reach === 0 && !email}
          onChange={({ target }) => onChange({ email: target.checked })}
        />
      )}
      <LaterField
        label="Publish later"
        value={publishAt}
        onChange={(time) => onChange({ publishAt: time })}
        isInvalid={wasSubmitted && isHalfTyped}
      />
    </FormDialog>
  );
}
