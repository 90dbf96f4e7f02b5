import type { MessageDraft } from '@parish/contract';
import { expect, test } from 'vitest';
import { displacedWords, formOfDraft, hasUnsavedMessage, mergeMessageForm } from './draft-changes';
import { KeptMessageForm } from './message-form';

const base: MessageDraft = {
  id: 'draft',
  parishId: 'parish',
  groupId: 'choir',
  groupName: 'Choir',
  alsoTo: [],
  title: 'Fish fry',
  body: 'Friday.',
  flyer: [],
  sendAt: null,
  status: 'draft',
  missed: null,
  version: 1,
  savedBy: null,
  savedAt: '2027-01-07T15:00:00.000Z',
};

test('changes to different fields are both kept', () => {
  const mine = { ...formOfDraft(base), title: 'Soup supper' };
  const theirs = { ...base, body: 'Saturday.', version: 2 };

  expect(mergeMessageForm(mine, theirs)).toMatchObject({ title: 'Soup supper', body: 'Saturday.' });
  expect(displacedWords(mine, theirs)).toEqual([]);
});

test('where both rewrote a field, mine is kept and theirs is shown', () => {
  const mine = { ...formOfDraft(base), body: 'Sunday.' };
  const theirs = { ...base, body: 'Saturday.', version: 2 };

  expect(mergeMessageForm(mine, theirs).body).toBe('Sunday.');
  expect(displacedWords(mine, theirs)).toEqual(['Saturday.']);
});

test('the audiences are one person’s choice, and never half of each', () => {
  const mine = { ...formOfDraft(base), groupId: 'lectors' };
  const theirs = { ...base, alsoTo: [{ parishId: 'parish', groupId: null }], version: 2 };

  expect(mergeMessageForm(mine, theirs)).toMatchObject({ groupId: 'lectors', alsoTo: [] });
});

test('a space that the server trimmed is no unsaved change', () => {
  expect(hasUnsavedMessage({ ...formOfDraft(base), body: 'Friday. ' })).toBe(false);
});

test('a form that a browser kept under 0.1.0 opens, for the whole parish', () => {
  const kept = { id: 'draft', groupId: '', title: 'Fish fry', body: '' };

  expect(KeptMessageForm.parse(kept)).toMatchObject({ ...kept, groupId: null, base: null });
});
