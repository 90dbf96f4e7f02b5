import { Text } from '@mantine/core';
import { limits } from '@parish/contract';
import type { DevotionalImportReport } from '@parish/contract/office';
import { useServices } from '../../../data/services';
import { dateWithYear } from '../../../ui/dates';
import { FileImport } from '../../../ui/file-import';
import { formatCount } from '../../../ui/numbers';
import { Page } from '../../../ui/page';
import { ReportTable } from '../../../ui/report-table';
import { ColumnGuide } from '../column-guide';
import { languageNames } from '../language-names';
import { SheetDownload } from '../sheet-download';

const columns = {
  Date: 'With its year, such as 3/14/2027, 2027-03-14 or March 14, 2027.',
  Reflection: 'Line breaks within the cell are kept. A day that you leave blank is passed over.',
  Theme: 'Optional. A new devotional without one takes the day’s celebration.',
  'Scripture, Citation':
    'Optional, both or neither. A new devotional without them takes a line of the day’s readings.',
  Language:
    'Optional: en or es. Columns headed Reflexión or Reflection in Spanish, and so on, are Spanish. A day needs its English before it can have Spanish.',
  Photo: 'Optional: the title of a photograph in Art and photos. The template lists them.',
};

export function ImportDevotionalsPage() {
  const { api, queryClient } = useServices();

  return (
    <Page
      title="Import devotionals"
      description="A row adds or replaces one day’s devotional. Other days stay as they are, and a blank cell erases nothing."
      back={{ to: '..', label: 'Devotionals' }}
    >
      <FileImport
        kind="a CSV or Excel file"
        extensions={['.csv', '.xlsx']}
        megabytes={limits.spreadsheetMegabytes}
        send={api.importDevotionals}
        onImported={() => queryClient.invalidateQueries({ queryKey: ['publisher'] })}
        details={(report) => <DaysRead report={report} />}
      />
      <SheetDownload
        title="A template for the year"
        description="A row for each day, with its celebration, a line of its scripture, and whatever you have already written."
        fileName="Devotionals"
        download={api.downloadDevotionalTemplate}
      />
      <ColumnGuide columns={columns} />
    </Page>
  );
}

function DaysRead({ report: { spans, replaced } }: { report: DevotionalImportReport }) {
  return (
    <>
      {spans.map(({ language, days, from, to }) => (
        <Text key={language}>
          <b>{languageNames[language]}:</b>{' '}
          {days === 1
            ? dateWithYear(from)
            : `${formatCount(days)} days, from ${dateWithYear(from)} to ${dateWithYear(to)}`}
        </Text>
      ))}
      {replaced.length > 0 && (
        <>
          <Text fw={600}>
            Written devotionals that this file changes: {formatCount(replaced.length)}
          </Text>
          <ReportTable
            label="Changed devotionals"
            headings={['Row', 'Day', 'Language', 'Earlier theme', 'What is replaced']}
            rows={replaced.map(({ row, date, language, theme, fields }) => [
              row,
              dateWithYear(date),
              languageNames[language],
              theme,
              fields.join(', '),
            ])}
          />
        </>
      )}
    </>
  );
}
