import { Button } from '@mantine/core';
import type { CoveredPassage } from '@parish/contract/office';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../../data/services';
import { confirm } from '../../../ui/confirm';
import { ErrorText } from '../../../ui/error-text';
import { toast } from '../../../ui/toast';
import { languageNames } from '../language-names';
import { useReader } from './use-coverage';

export function RemovePassageButton({ citation, use }: Pick<CoveredPassage, 'citation' | 'use'>) {
  const { api, queryClient } = useServices();
  const { language } = useReader();

  const removal = useMutation({
    mutationFn: () => api.removePassage({ citation, use, language }),
    onSuccess: () => toast(`Removed the licensed text of ${citation}`),
    onSettled: () => queryClient.invalidateQueries({ queryKey: ['publisher'] }),
  });

  async function askToRemove() {
    const question = {
      title: `Remove the licensed text of ${citation}?`,
      message: `Readers in ${languageNames[language]} will get the public-domain text on every day that has this passage. To bring yours back, you would type or import it again.`,
      confirmLabel: 'Remove',
    };
    if (await confirm(question)) removal.mutate();
  }

  return (
    <>
      <ErrorText error={removal.error} />
      <Button
        variant="subtle"
        size="compact-md"
        aria-label={`Remove ${citation}`}
        loading={removal.isPending}
        onClick={() => void askToRemove()}
      >
        Remove
      </Button>
    </>
  );
}
