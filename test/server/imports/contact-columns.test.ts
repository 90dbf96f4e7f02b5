import { expect, test } from 'vitest';
import { readContactList } from '../../support/contact-lists';
import { csv } from '../../support/spreadsheets';

const [ana, luis] = ['ana@example.org', 'luis@example.org'];

const read = (...lines) => readContactList(csv(...lines));

test('each column is shown with a few values and how it was read', async () => {
  const { columns } = await read('E-mail,Zip,', `${ana},="01234",note`);

  expect(columns).toMatchObject([
    { heading: 'E-mail', samples: [ana], readAs: 'email' },
    { heading: 'Zip', samples: ['01234'], readAs: null },
    { heading: 'Column C', samples: ['note'], readAs: null },
  ]);
});

test.each([
  ['no header', [ana, luis]],
  ['no header and semicolons', [`Ana;${ana}`, `Luis;${luis}`]],
  ['a title and no header', ['Choir', `Ana,${ana}`, `Luis,${luis}`]],
  ['a heading of its own', ['Who,Where we can write', `Ana,${ana}`, `Luis,${luis}`]],
  ['an address in its title', ['Sent by office@example.org', 'Email', ana, luis]],
  ['a column for each spouse', ['Head Email,Spouse Email', `${ana},${luis}`]],
  ['a column for each parent', ['Parent 1 E-mail,Parent 2 E-mail', `${ana},${luis}`]],
  ['work addresses too', ['Work Email,Home Email', `job@example.org,${ana}`, `${luis},`]],
])('a list with %s gives its two people', async (_form, lines) => {
  const { emails } = await read(...lines);

  expect(emails).toEqual([ana, luis]);
});

test.each([
  [`${ana}\u200E`, [ana]],
  [`${ana} (work)`, [ana]],
  [`mailto:${ana}.`, [ana]],
  [`${ana} ::: ${luis}`, [ana, luis]],
  [`${ana} / ${luis}`, [ana, luis]],
  [`${ana} or ${luis}`, [ana, luis]],
  ['ana ruiz@example.org', []],
])('the cell %j gives %j', async (cell, expected) => {
  const { emails } = await read('Email', cell);

  expect(emails).toEqual(expected);
});

test('a faulty address beside a good one is reported', async () => {
  const { leftOut } = await read('Name,Email', `Ruiz,${ana}; luis@example`);

  expect(leftOut).toMatchObject([{ row: 2, column: 'Email' }]);
});

test('addresses that may be children’s are asked about', async () => {
  const { questions } = await read('Name,Student Email', `Ana,${ana}`);

  expect(questions).toEqual(['Which column holds the email addresses?']);
});

test('a control character is not kept in a name', async () => {
  const { contacts } = await read('Name,Email', `Ana\u001BRuiz,${ana}`);

  expect(contacts).toMatchObject([{ name: 'Ana Ruiz' }]);
});

test('a first and last name are preferred to a mailing name', async () => {
  const { contacts } = await read('Mailing Name,First,Last,Email', `Mrs. A. Ruiz,Ana,Ruiz,${ana}`);

  expect(contacts).toMatchObject([{ name: 'Ana Ruiz' }]);
});

test('each spouse has their own name', async () => {
  const { contacts } = await read(
    'First Name,Spouse First Name,Last Name,Email,Spouse Email',
    `Ana,Luis,Ruiz,${ana},${luis}`,
  );

  expect(contacts).toMatchObject([{ name: 'Ana Ruiz' }, { name: 'Luis Ruiz' }]);
});

test('a class list gives the parent, and not the child’s name or age', async () => {
  const { contacts } = await read(
    'Name,Age,Parent Name,Parent Email',
    `Pia Ruiz,8,Ana Ruiz,${ana}`,
  );

  expect(contacts).toMatchObject([{ name: 'Ana Ruiz', email: ana }]);
});

test('a faulty mobile number costs only its cell', async () => {
  const list = await read('Email,Cell Phone', `${ana},555-0142`);

  expect(list).toMatchObject({
    contacts: [{ email: ana, phone: null }],
    leftOut: [{ row: 2, column: 'Cell Phone' }],
  });
});

test.each([
  ['Choir; Lectors', ['Choir', 'Lectors']],
  ['"Choir, Lectors"', ['Choir', 'Lectors']],
  ['"""Choir"",""Lectors"""', ['Choir', 'Lectors']],
  ['"Parents, Grade 3; Choir"', ['Parents, Grade 3', 'Choir']],
  ['None', []],
])('the cell %s names the groups %j', async (cell, groups) => {
  const { contacts } = await read('Email,Ministries', `${ana},${cell}`);

  expect(contacts).toMatchObject([{ groups }]);
});

test('a couple who share an address are in the groups of both', async () => {
  const { contacts } = await read('Email,Groups', `${ana},Choir`, `${ana},Ushers`);

  expect(contacts).toMatchObject([{ groups: ['Choir', 'Ushers'] }]);
});

test('a family’s standing in ParishSOFT is not a group', async () => {
  const { contacts } = await read('Email,Group Name', `${ana},Active`, `${luis},Contributor Only`);

  expect(contacts).toMatchObject([{ groups: [] }, { groups: [] }]);
});

test('a correction of a column that the file lacks is refused', async () => {
  const reading = readContactList(csv('Email', ana), [{ index: 27, readAs: 'name', answers: [] }]);

  await expect(reading).rejects.toThrow('The file has no column AB.');
});
