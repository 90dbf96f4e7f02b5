import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { describe, expect, test } from 'vitest';
import { readContactList } from '../support/contact-lists';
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

      const { contacts, skipped } = await readContactList(saved);

      expect(contacts).toEqual([
        { row: 2, name: 'Ana Peña', email: 'ana@example.org', phone: null, groups: [] },
      ]);
      expect(skipped.map(({ reason }) => reason)).toEqual(changes.map(([, reason]) => reason));
    },
  );
});

function readFault(file) {
  return readContactList(
    new Blob([readFileSync(referencePath(`samples/contacts/faults/${file}`))]),
  );
}

test.each([
  ['do-not-contact.csv', ['al']],
  ['email-preference.csv', ['al']],
  ['no-header.csv', ['al', 'bea']],
  ['two-email-columns.csv', ['al', 'bea']],
  ['pasted-addresses.csv', ['al', 'bea', 'cy', 'cy2']],
])('%s gives %j', async (file, people) => {
  const { emails } = await readFault(file);

  expect(emails).toEqual(people.map((person) => `${person}@example.org`));
});

test('both spouses of two-email-columns.csv are in both groups', async () => {
  const { contacts } = await readFault('two-email-columns.csv');

  expect(contacts).toMatchObject(Array(2).fill({ groups: ['Choir', 'Lectors'] }));
});
