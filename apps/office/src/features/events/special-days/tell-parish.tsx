import { Button, Text } from '@mantine/core';
import type { DaySheet, Parish, ToldSheet } from '@parish/contract';
import { sheetMessage } from '@parish/editing';
import { Link } from 'react-router';
import { ParishTime } from '../../../ui/parish-time';
import { rowDetails } from './row-details';

export function TellParishButton({ sheet, parish }: { sheet: DaySheet; parish: Parish }) {
  const isTold = sheet.told !== null && !sheet.told.changedSince;
  const told: ToldSheet = { sheetDate: sheet.date, sheetVersion: sheet.version };
  const message = sheetMessage(sheet, {
    language: 'en',
    detailsOf: (row) => rowDetails(row, parish),
  });
  const search = new URLSearchParams({ ...message, ...told });

  return (
    <Button
      component={Link}
      to={`/parishes/${parish.id}/messages/new?${search}`}
      variant={isTold ? 'default' : 'filled'}
    >
      {sheet.told ? 'Tell the parish again' : 'Tell the parish'}
    </Button>
  );
}

export function ToldStatus({ told }: Pick<DaySheet, 'told'>) {
  if (!told) return 'Parishioners are notified only if you tell them.';

  return (
    <>
      The parish was told on <ParishTime instant={told.at} />.{' '}
      {told.changedSince && (
        <Text span inherit fw={600} c="accent">
          The times have changed since.
        </Text>
      )}
    </>
  );
}
