import { expect, test } from 'vitest';
import { readContactList } from '../../support/contact-lists';
import { csv, hideColumn, hideRow, xlsx } from '../../support/spreadsheets';

const [ana, bo] = ['ana@example.org', 'bo@example.org'];

function listWith(heading, anasCell, bosCell) {
  return csv(`Email,${heading}`, `${ana},${anasCell}`, `${bo},${bosCell}`);
}

test.each([
  ['Do Not Contact', '', 'X'],
  ['DoNotEmail', 'FALSE', 'TRUE'],
  ['Don’t e-mail?', 'no', '✔'],
  ['Families No Bulk Email', '0', '1'],
  ['Email Opt-Out', '', '3/4/2025'],
  ['Unsubscribe Reason', '', 'Too many'],
  ['Exclude from emails', 'N', 'Y'],
  ['OK to email', 'Yes', 'No'],
  ['Is Email Active', 'True', 'False'],
  ['May we contact you?', 'Yes', 'No'],
  ['Email Preference', 'Email Allowed', 'No Mass Emails'],
  ['Communication Preference', '', 'Mail only'],
  ['Email Marketing Status', 'subscribed', 'cleaned'],
  ['No contactar', 'No', 'Sí'],
  ['No enviar correos', '', 'x'],
  ['¿Acepta correos?', 'Sí', 'No'],
  ['Preferencia de contacto', 'Correo electrónico', 'No contactar'],
  ['Status', 'Visitor', 'Do not contact'],
  ['Groups', 'Choir', 'Choir; Do Not Email'],
  ['Notes', 'Sings alto', 'Please do not email'],
])('under "%s", "%s" is a yes and "%s" a no', async (heading, yes, no) => {
  const list = await readContactList(listWith(heading, yes, no));

  expect(list).toMatchObject({ emails: [ana], unsubscribed: [bo] });
});

test.each([
  ['Do Not Contact', 'Email'],
  ['Do Not Mail', 'X'],
  ['Do Not Call/Contact', 'X'],
  ['Privacy', 'Yes'],
  ['Opt In/Out', 'Y'],
  ['Not OK to email', 'Yes'],
  ['Spouse Do Not Email', 'X'],
  ['Email Preference', 'Emergencies'],
  ['OK to email', 'Ask her son'],
  ['Notes', 'Asked in May to be unsubscribed'],
])('"%s" with "%s" raises a question', async (heading, cell) => {
  const { questions } = await readContactList(listWith(heading, '', cell));

  expect(questions).toEqual([expect.stringContaining(`“${heading}”`)]);
});

test.each([
  ['Do Not Call', 'X'],
  ['SMS Status', 'Unsubscribed'],
  ['Photo Consent', 'No'],
  ['Do Not Publish Email', 'Yes'],
  ['OPTIN_TIME', '2024-01-01 10:00:00'],
])('"%s" is not a refusal of email', async (heading, cell) => {
  const { emails } = await readContactList(listWith(heading, '', cell));

  expect(emails).toEqual([ana, bo]);
});

test('someone who is not ticked as OK to email is left out, but has not said no', async () => {
  const list = await readContactList(listWith('OK to email', 'x', ''));

  expect(list).toMatchObject({ emails: [ana], unsubscribed: [] });
});

test('an "OK to email" that was never filled in leaves nobody out', async () => {
  const { emails } = await readContactList(listWith('OK to email', '', ''));

  expect(emails).toEqual([ana, bo]);
});

test('a no that is typed beside an address counts', async () => {
  const list = await readContactList(csv('Email', `${bo} (do not email)`));

  expect(list).toMatchObject({ emails: [], unsubscribed: [bo] });
});

test('staff can make any column a refusal, and say which values mean no', async () => {
  const answers = [
    { value: 'A', meaning: 'yes' },
    { value: 'Z', meaning: 'no' },
  ];

  const list = await readContactList(listWith('Code', 'A', 'Z'), [
    { index: 1, readAs: 'refusal', answers },
  ]);

  expect(list).toMatchObject({ emails: [ana], unsubscribed: [bo] });
});

test('values past the thirtieth are asked about together', async () => {
  const rows = Array.from({ length: 35 }, (_, index) => `${index}@example.org,Code ${index}`);

  const { columns } = await readContactList(csv('Email,Privacy', ...rows));

  expect(columns[1].answers.at(-1)).toEqual({ value: '(anything else)', rows: 5, meaning: null });
});

test('a hidden row is left out and counted', async () => {
  const workbook = await xlsx([['Email'], [ana], [bo]]);

  expect(await readContactList(await hideRow(workbook, 3))).toMatchObject({
    emails: [ana],
    skipped: [{ row: 3, reason: 'Hidden in Excel' }],
    hidden: { rows: 1 },
  });
});

test('a no in a hidden row counts', async () => {
  const workbook = await xlsx([['Email', 'Do Not Email'], [bo, 'x'], [bo]]);

  const list = await readContactList(await hideRow(workbook, 2));

  expect(list).toMatchObject({ emails: [], unsubscribed: [bo] });
});

test('a no in a hidden column counts', async () => {
  const workbook = await xlsx([['Email', 'Do Not Email'], [ana], [bo, 'x']]);

  const list = await readContactList(await hideColumn(workbook, 2));

  expect(list).toMatchObject({ emails: [ana], unsubscribed: [bo] });
});

test('the address of a widow in a hidden row is not marked as deceased', async () => {
  const workbook = await xlsx([['Email', 'Deceased'], [ana], [ana, 'x']]);

  const { deceased } = await readContactList(await hideRow(workbook, 2));

  expect(deceased).toEqual([]);
});
