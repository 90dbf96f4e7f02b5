import { Alert, Anchor, List } from '@mantine/core';
import type { Twin } from '@parish/contract/office';
import { addressOf } from '@parish/presentation';
import { Link } from 'react-router';

/** Its links open in a new tab, which leaves the form as it was typed. */
export function TwinWarning({ twins }: { twins: Twin[] }) {
  return (
    <Alert color="yellow" title="This parish may be listed already">
      <List>
        {twins.map((twin) => (
          <List.Item key={twin.id}>
            <Anchor component={Link} to={`/publisher/parishes/${twin.id}`} target="_blank" inherit>
              {twin.name}
            </Anchor>
            , {addressOf(twin)}
            {twin.closed && ' (closed)'}
          </List.Item>
        ))}
      </List>
    </Alert>
  );
}
