import { Accordion, Text } from '@mantine/core';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { useServices, type OfficeClient } from '../../../data/services';
import { QueryState } from '../../../ui/query-state';

export function dayReadingsQuery(api: OfficeClient, date: string) {
  return queryOptions({
    queryKey: ['publisher', 'readings', date],
    queryFn: () => api.getReadings(date),
    select: ({ sets }) => sets[0]?.readings.filter(({ citation }) => citation !== '') ?? [],
  });
}

export function DayReadings({ date }: { date: string }) {
  const { api } = useServices();
  const readings = useQuery(dayReadingsQuery(api, date));

  return (
    <QueryState query={readings}>
      {(passages) => (
        <Accordion>
          {passages.map(({ citation, text }, index) => (
            <Accordion.Item key={index} value={String(index)}>
              <Accordion.Control>{citation}</Accordion.Control>
              <Accordion.Panel>
                <Text ff="heading" style={{ whiteSpace: 'pre-line' }}>
                  {text ?? 'The server has no text for this passage.'}
                </Text>
              </Accordion.Panel>
            </Accordion.Item>
          ))}
        </Accordion>
      )}
    </QueryState>
  );
}
