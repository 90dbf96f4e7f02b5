import { List, Stack, Text } from '@mantine/core';
import type { StaffEvent } from '@parish/contract';
import { piecesInScope, type EditScope } from '@parish/editing';
import { useGrant } from '../../../data/use-grant';
import { describePiece, scopeNames } from '../words';

const scopeHints = {
  one: 'The other dates stay as they are.',
  following: 'Earlier dates stay as they are. A date that you moved or cancelled stays so.',
  all: 'A date that you moved or cancelled stays so.',
};

/** Which dates of a series the editor changes. */
export function ScopeNotice({ event, scope }: { event: StaffEvent; scope: EditScope }) {
  const { timezone } = useGrant().parish;
  const pieces = piecesInScope(event, scope);

  return (
    <Stack gap="xs">
      <Text>
        <b>{scopeNames[scope]}.</b> {scopeHints[scope]}
      </Text>
      {pieces.length > 1 && (
        <>
          <Text>Each of these parts takes what you change here, and keeps the rest:</Text>
          <List size="sm">
            {pieces.map((piece) => (
              <List.Item key={piece.id}>{describePiece(piece, timezone)}</List.Item>
            ))}
          </List>
        </>
      )}
    </Stack>
  );
}
