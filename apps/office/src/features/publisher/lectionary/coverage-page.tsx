import {
  Anchor,
  Badge,
  Button,
  Group,
  NativeSelect,
  Stack,
  Table,
  Text,
  TextInput,
} from '@mantine/core';
import { LocalDate } from '@parish/contract';
import type { Coverage, CoveredPassage } from '@parish/contract/office';
import { addDays } from '@parish/liturgy/dates';
import { languages } from '@parish/liturgy/vocabulary';
import { Link, useLocation, useSearchParams } from 'react-router';
import { shortDay } from '../../../ui/dates';
import { Page } from '../../../ui/page';
import { QueryState } from '../../../ui/query-state';
import { calendarChoices } from '../../details/choices';
import { languageNames } from '../language-names';
import { useToday } from '../use-today';
import { useCoverage, useReader } from './use-coverage';

const daysShown = 30;

export function CoveragePage() {
  const [address, setAddress] = useSearchParams();
  const reader = useReader();
  const today = useToday();
  const from = LocalDate.catch(today).parse(address.get('from'));
  const coverage = useCoverage({ from, to: addDays(from, daysShown - 1) });

  function show(change: Record<string, string>) {
    setAddress({ ...reader, from, ...change }, { replace: true });
  }

  return (
    <Page
      title="Lectionary text"
      description="Where a passage lacks its licensed text, readers get a public-domain Bible and a note that the wording at Mass differs."
      actions={
        <Button component={Link} to={`import?language=${reader.language}`}>
          Import text
        </Button>
      }
    >
      <Group>
        <TextInput
          type="date"
          label="From"
          defaultValue={from}
          onChange={({ target }) => show({ from: target.value })}
        />
        <NativeSelect
          label="Language"
          data={languages.map((value) => ({ value, label: languageNames[value] }))}
          value={reader.language}
          onChange={({ target }) => show({ language: target.value })}
        />
        <NativeSelect
          label="Calendar"
          data={calendarChoices}
          value={reader.region}
          onChange={({ target }) => show({ region: target.value })}
        />
      </Group>

      <QueryState query={coverage}>{({ days }) => <Days days={days} />}</QueryState>
    </Page>
  );
}

function countLacking(passages: CoveredPassage[]): number {
  return passages.filter(({ wording }) => !wording).length;
}

function Days({ days }: Pick<Coverage, 'days'>) {
  const { search } = useLocation();
  const lackingDays = days.filter(({ passages }) => countLacking(passages) > 0).length;

  return (
    <Stack gap="sm">
      <Text role="status" ff="heading" fz="xl">
        {lackingDays === 0
          ? `All ${days.length} days have their text`
          : `Text is lacking on ${lackingDays} of these ${days.length} days`}
      </Text>
      <Table>
        <Table.Thead>
          <Table.Tr>
            <Table.Th w="9rem">Day</Table.Th>
            <Table.Th>Celebration</Table.Th>
            <Table.Th w="10rem">Passages</Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {days.map(({ date, celebration, passages }) => (
            <Table.Tr key={date}>
              <Table.Td>
                <Anchor component={Link} to={{ pathname: date, search }} underline="hover">
                  {shortDay(date)}
                </Anchor>
              </Table.Td>
              <Table.Td>{celebration}</Table.Td>
              <Table.Td>
                {countLacking(passages) === 0 ? (
                  <Badge color="green">Complete</Badge>
                ) : (
                  <Badge color="yellow">
                    Lacks {countLacking(passages)} of {passages.length}
                  </Badge>
                )}
              </Table.Td>
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </Stack>
  );
}
