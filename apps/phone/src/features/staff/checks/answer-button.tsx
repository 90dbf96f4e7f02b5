import type { ComponentProps } from 'react';
import { useIsOffline } from '../../../data/connection';
import { Button } from '../../../ui/button';
import { ErrorNotice } from '../../../ui/error-notice';
import { useAnswer, type Answer } from './use-checks';

type Props = Answer &
  Pick<ComponentProps<typeof Button>, 'label' | 'spokenLabel' | 'variant'> & { parishId: string };

export function AnswerButton({ parishId, send, done, ...button }: Props) {
  const { mutate, isPending, error } = useAnswer(parishId, { send, done });
  const isOffline = useIsOffline();

  return (
    <>
      <ErrorNotice error={error} />
      <Button {...button} busy={isPending} disabled={isOffline} onPress={() => mutate()} />
    </>
  );
}
