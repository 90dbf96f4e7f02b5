import { useServices } from '../../../data/services';
import { Page } from '../../../ui/page';
import { ColumnGuide } from '../column-guide';
import { DirectoryFileImport } from './directory-file-import';

const columns = {
  'Parish ID': 'Required. The ID that the parish has in your directory.',
  Category: 'Mass, Confession or Adoration. Without this column, every row is a Mass.',
  'Day, Pattern or Date': 'One is required: Sun or Mon-Fri, First Friday, or 12/25/2027.',
  'Time Start': 'Required. 5:30 PM or 17:30.',
  'Time End, Language, Location': 'Optional.',
  Notes: 'Optional. On a row with no time, such as “By appointment”, it becomes a standing note.',
};

export function ImportTimesPage() {
  const { api } = useServices();

  return (
    <Page
      title="Import times"
      description="A file with a row for each time. It replaces the directory’s times of the parishes that it names. Times that you or a parish’s staff have saved are left alone."
      back={{ to: '..', label: 'Parishes' }}
    >
      <DirectoryFileImport send={api.importTimes} />
      <ColumnGuide columns={columns} />
    </Page>
  );
}
