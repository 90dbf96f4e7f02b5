import { useServices } from '../../../data/services';
import { Page } from '../../../ui/page';
import { ColumnGuide } from '../column-guide';
import { DirectoryFileImport } from './directory-file-import';

const columns = {
  Name: 'Required.',
  'Street, City, State, ZIP':
    'Or the whole address in one column, headed Address. A missing city or state follows from the ZIP.',
  'Latitude, Longitude': 'Where they are blank, the middle of the ZIP or town is used.',
  ID: 'Your own, to know a parish again. Without it, the name, street and ZIP must match.',
  'Time zone': 'Such as America/Chicago. Where it is blank, it follows from the position.',
  'Phone, Email, Website': 'Optional, and public. Of several in a cell, the first is kept.',
  'Sunday Masses, Weekday Masses, Confessions, Adoration':
    'Optional. Times as a parish writes them, such as “8, 10:30 (Spanish)”. Mass Times, Saturday Vigil and Holy Days are read too.',
};

export function ImportDirectoryPage() {
  const { api } = useServices();

  return (
    <Page
      title="Import a directory"
      description="New parishes are added and known ones updated. Whatever you or a parish’s staff have changed is left alone."
      back={{ to: '..', label: 'Parishes' }}
    >
      <DirectoryFileImport send={api.importDirectory} />
      <ColumnGuide columns={columns} />
    </Page>
  );
}
