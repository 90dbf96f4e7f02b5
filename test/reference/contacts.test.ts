import { readFileSync } from 'node:fs';
import { readContacts } from '@parish/server/features/people/contacts/read-contacts';
import { unpackList } from '@parish/server/files/packed-list';
import { parse } from 'csv-parse/sync';
import { describe, expect, test } from 'vitest';
import { csv, xlsx } from '../support/spreadsheets';
import { referencePath } from './reference-table';

// The headers are the real exports'. The people are invented: an adult, then her row with each change.
const layouts = [
  {
    file: 'mailchimp.csv',
    adult: { 'Email Address': 'ana@example.org', 'First Name': 'Ana', 'Last Name': 'Peña' },
    changes: [[{ 'Email Address': '' }, 'No email address']],
  },
  {
    file: 'parishsoft-families.csv',
    adult: {
      'Email Address': 'ana@example.org',
      'Families Mailing Name': 'Mrs. Ana Peña',
      'Families First Names': 'Ana',
      'Families Last Name': 'Peña',
      'Is Registered': 'True',
      'Group Name': 'Active',
    },
    changes: [
      [{ 'Is Registered': 'False' }, 'Unregistered'],
      [{ 'Date Unregistered': '3/1/2020' }, 'Unregistered'],
      [{ 'Group Name': 'Inactive' }, 'Inactive'],
    ],
  },
  {
    file: 'parishsoft-members.csv',
    adult: {
      'Members_Contact Info Email Address': 'ana@example.org',
      'Members First Name (Formal)': 'Ana',
      'Members Last Name': 'Peña',
      'Members Birthdate': '1/2/1980',
      'Members Member Status': 'Active',
      'Members is Deceased': 'No',
    },
    changes: [
      [{ 'Members Birthdate': '1/2/2015' }, 'Under 18'],
      [{ 'Members is Deceased': 'Yes' }, 'Deceased'],
      [{ 'Members Date of Death': '1/2/2020' }, 'Deceased'],
      [{ 'Members Member Status': 'Inactive' }, 'Inactive'],
    ],
  },
  {
    file: 'planning-center.csv',
    adult: {
      'Work Email': 'ana@example.org',
      'First Name': 'Ana',
      'Last Name': 'Peña',
      Child: 'FALSE',
      Status: 'active',
    },
    changes: [
      [{ Child: 'TRUE' }, 'Under 18'],
      [{ Birthdate: '2015-01-02' }, 'Under 18'],
      [{ Status: 'inactive' }, 'Inactive'],
    ],
  },
];

describe.each([
  ['CSV', (rows) => csv(...rows.map((row) => row.join()))],
  ['.xlsx', xlsx],
])('as %s', (_format, write) => {
  test.each(layouts)(
    '$file gives the adult and skips the rest',
    async ({ file, adult, changes }) => {
      const [header] = parse(readFileSync(referencePath(`samples/contacts/${file}`)), {
        bom: true,
      });
      const people = [adult, ...changes.map(([change]) => ({ ...adult, ...change }))];
      const rows = people.map((person) => header.map((heading) => person[heading] ?? ''));
      const saved = await write([header, ...rows]);

      const read = await readContacts(new Uint8Array(await saved.arrayBuffer()), '2027-01-07');
      const contacts = await unpackList(read.contacts);
      const skipped = await unpackList(read.skipped);

      expect(contacts).toEqual([{ row: 2, name: 'Ana Peña', email: 'ana@example.org' }]);
      expect(skipped.map(({ reason }) => reason)).toEqual(changes.map(([, reason]) => reason));
    },
  );
});
