import { Button, Modal, Stack, Text } from '@mantine/core';
import { useSessionStorage } from '@mantine/hooks';
import { useEffect } from 'react';
import { useMatch } from 'react-router';
import { useGrant } from '../../data/use-grant';
import { useWaitingIntentions } from './queries';
import { WaitingList } from './waiting-list';

/** Opens over any page when an intention loses its Mass, once for each intention in each tab. */
export function WaitingIntentionsDialog() {
  const { parish } = useGrant();
  const waiting = useWaitingIntentions();
  const isListedOnPage = useMatch('/parishes/:parishId/intentions') !== null;
  const [askedIds, setAskedIds] = useSessionStorage<string[]>({
    key: `parish-office.asked-intentions.${parish.id}`,
    defaultValue: [],
    getInitialValueInEffect: false,
  });

  useEffect(() => {
    const ids = waiting?.map(({ id }) => id);

    // One that has found a Mass is forgotten, so that staff are asked again if it loses that too.
    if (ids) setAskedIds((asked) => ids.filter((id) => isListedOnPage || asked.includes(id)));
  }, [waiting, isListedOnPage, setAskedIds]);

  if (isListedOnPage || !waiting?.some(({ id }) => !askedIds.includes(id))) return null;

  const putOff = () => setAskedIds(waiting.map(({ id }) => id));
  const title =
    waiting.length === 1 ? 'Where does this intention go?' : 'Where do these intentions go?';

  return (
    <Modal opened title={title} size="lg" onClose={putOff}>
      <Stack>
        <Text>
          A Mass was cancelled or deleted. What you leave for later waits in Mass intentions.
        </Text>
        <WaitingList intentions={waiting} />
        <Button variant="default" ml="auto" onClick={putOff}>
          Decide later
        </Button>
      </Stack>
    </Modal>
  );
}
