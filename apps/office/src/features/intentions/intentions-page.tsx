import { Button, Group, Paper, Stack, Text } from '@mantine/core';
import type { Occurrence } from '@parish/contract';
import { useState } from 'react';
import { Page } from '../../ui/page';
import { QueryState } from '../../ui/query-state';
import { Section } from '../../ui/section';
import { fillDown } from './fill-down';
import { FreeMassFinder } from './free-mass-finder';
import { NameSearch } from './name-search';
import { useWaitingIntentions } from './queries';
import { SacristyList } from './sacristy-list';
import { UnsavedElsewhere } from './unsaved-elsewhere';
import { useCells } from './use-cells';
import { useShownWeek } from './use-shown-week';
import { WaitingList } from './waiting-list';
import { openMassesOf, WeekGrid } from './week-grid';
import { WeekHeading } from './week-heading';

export function IntentionsPage() {
  const { monday, focus, visit, query, nextWeek, open, show, stepOut } = useShownWeek();
  const waiting = useWaitingIntentions() ?? [];
  const cells = useCells();
  const [linesLeft, setLinesLeft] = useState<string[]>([]);

  async function paste(lines: string[], masses: Occurrence[]) {
    const left = await fillDown(lines, masses, cells);
    if (left) setLinesLeft(left);

    return left !== undefined;
  }

  async function pasteIntoNextWeek() {
    if (nextWeek && (await paste(linesLeft, openMassesOf(nextWeek)))) stepOut(1);
  }

  return (
    <Page
      title="Mass intentions"
      description="Each saves as you leave it, and shows in the app and the bulletin’s schedule. Enter and the arrow keys move between Masses, and a pasted column fills down."
      actions={
        <Button variant="default" disabled={!query.data} onClick={() => window.print()}>
          Print for the sacristy
        </Button>
      }
    >
      {waiting.length > 0 && (
        <Section title="In need of another Mass">
          <WaitingList intentions={waiting} />
        </Section>
      )}

      <Group justify="space-between" align="flex-end">
        <FreeMassFinder onDate={open} onFound={show} />
        <NameSearch onChoose={show} />
      </Group>

      <Stack gap="sm">
        <WeekHeading monday={monday} onOpen={open} />
        <UnsavedElsewhere
          cells={cells}
          shown={query.data ? openMassesOf(query.data) : []}
          onShow={show}
        />
        <QueryState query={query}>
          {(week) => (
            <>
              <WeekGrid
                key={visit}
                week={week}
                cells={cells}
                focus={focus}
                onLeave={stepOut}
                onPaste={(lines, masses) => void paste(lines, masses)}
              />
              <SacristyList monday={monday} week={week} />
            </>
          )}
        </QueryState>
        {linesLeft.length > 0 && (
          <Paper withBorder p="sm" role="alert" pos="sticky" bottom={16} shadow="md">
            <Group gap="xs">
              <Text flex="1 1 20rem" lineClamp={2}>
                <strong>The week had no Mass for {linesLeft.length} of the pasted lines:</strong>{' '}
                {linesLeft.join('; ')}
              </Text>
              <Button size="sm" disabled={!nextWeek} onClick={() => void pasteIntoNextWeek()}>
                Fill the next week
              </Button>
              <Button size="sm" variant="subtle" onClick={() => setLinesLeft([])}>
                Leave out
              </Button>
            </Group>
          </Paper>
        )}
      </Stack>
    </Page>
  );
}
