import { Badge, Button, Table, Text, VisuallyHidden } from '@mantine/core';
import type { CoveredPassage, Licence } from '@parish/contract/office';
import { useState } from 'react';
import { useLocation, useParams } from 'react-router';
import { dayName } from '../../../ui/dates';
import { Page } from '../../../ui/page';
import { QueryState } from '../../../ui/query-state';
import { languageNames } from '../language-names';
import { PassageEditor } from './passage-editor';
import { RemovePassageButton } from './remove-passage-button';
import { useCoverage, useReader } from './use-coverage';

const namesOfUses = {
  reading: 'Reading or psalm',
  response: 'Refrain',
  acclamation: 'Acclamation',
};

export function LectionaryDayPage() {
  const { date = '' } = useParams();
  const { search } = useLocation();
  const { language } = useReader();
  const coverage = useCoverage({ from: date, to: date });
  const day = coverage.data?.days[0];

  return (
    <Page
      title={dayName(date)}
      description={day && `${day.celebration}, in ${languageNames[language]}`}
      back={{ to: `..${search}`, label: 'Lectionary text' }}
    >
      <QueryState query={coverage}>
        {({ usualLicence }) => (
          <Table layout="fixed">
            <Table.Thead>
              <Table.Tr>
                <Table.Th w="30%">Passage</Table.Th>
                <Table.Th>Licensed text</Table.Th>
                <Table.Th w="12rem">
                  <VisuallyHidden>Actions</VisuallyHidden>
                </Table.Th>
              </Table.Tr>
            </Table.Thead>
            <Table.Tbody>
              {day?.passages.map((passage) => (
                <PassageRow
                  key={passage.use + passage.citation}
                  passage={passage}
                  usualLicence={usualLicence}
                />
              ))}
            </Table.Tbody>
          </Table>
        )}
      </QueryState>
    </Page>
  );
}

function PassageRow({
  passage,
  usualLicence,
}: {
  passage: CoveredPassage;
  usualLicence: Licence | null;
}) {
  const [isEditing, setEditing] = useState(false);
  const { citation, use, wording } = passage;
  const action = wording ? 'Edit' : 'Add';

  return (
    <Table.Tr>
      <Table.Td>
        <Text fw={600}>{citation}</Text>
        <Text c="dimmed" size="sm">
          {namesOfUses[use]}
        </Text>
      </Table.Td>
      <Table.Td>
        {wording ? (
          <Text ff="heading" lineClamp={2}>
            {wording.text}
          </Text>
        ) : (
          <Badge color="yellow">Lacking</Badge>
        )}
      </Table.Td>
      <Table.Td ta="right">
        {wording && <RemovePassageButton citation={citation} use={use} />}
        <Button
          variant="subtle"
          size="compact-md"
          aria-label={`${action} ${citation}`}
          onClick={() => setEditing(true)}
        >
          {action}
        </Button>
        {isEditing && (
          <PassageEditor
            passage={passage}
            usualLicence={usualLicence}
            onClose={() => setEditing(false)}
          />
        )}
      </Table.Td>
    </Table.Tr>
  );
}
