import { limits, type DaySheet } from '@parish/contract';
import { describe, expect, test } from 'vitest';
import { withAdded, withClosed, withEdit } from './draft-edits';
import { newTime } from './new-time';
import { daysOfSheet } from './sheet-days';
import { applyDraft, blankDraft, changesSheet } from './sheet-draft';
import { sheetMessage } from './sheet-message';

const eve = '2027-12-24';
const day = '2027-12-25';

const christmas: DaySheet = {
  date: day,
  kind: 'christmas',
  name: 'Christmas',
  days: [eve, day].map((date) => ({ date, name: null, closed: false })),
  eve: null,
  feastDates: [eve, day],
  goodFriday: null,
  times: [],
  added: [],
  suggestions: [],
  suggestionsFrom: 'usual',
  savedAt: null,
  told: null,
  version: 'first',
};

function onEve(start: string, fields = {}) {
  return { ...newTime(christmas, eve, { start }, 'en'), id: start, ...fields };
}

const christmasWith = (...added: DaySheet['added']) => ({ ...christmas, added });

describe('a new time', () => {
  test('at midnight on Christmas Eve is on Christmas Day', () => {
    expect(onEve('00:00').start).toBe('2027-12-25T00:00');
  });

  test.each([
    ['08:00', false],
    ['15:00', true],
  ])('at %s on Christmas Eve counts for the feast: %s', (start, counts) => {
    expect(onEve(start).countsForFeast).toBe(counts);
  });

  test('with no title on Good Friday is that day’s liturgy, and no Mass', () => {
    const days = ['2027-03-25', '2027-03-26'].map((date) => ({ date, name: null, closed: false }));
    const triduum: DaySheet = { ...christmas, kind: 'triduum', days, goodFriday: '2027-03-26' };

    const time = newTime(triduum, '2027-03-26', { start: '15:00' }, 'es');

    expect(time).toMatchObject({ category: 'event', passionLiturgy: true });
  });

  test('on a closed day takes place, though the rest is off', () => {
    const sheet = christmasWith(onEve('16:00'));
    const closed = withClosed(sheet, blankDraft(sheet), eve, true);

    const draft = withAdded(sheet, closed, [onEve('18:00')]);

    const [first] = daysOfSheet(applyDraft(sheet, draft));
    expect(first?.rows.map(({ isOn }) => isOn)).toEqual([false, true]);
  });
});

describe('after a colleague saves first', () => {
  const sheet = christmasWith(onEve('16:00'));
  const renaming = withEdit(sheet, blankDraft(sheet), '16:00', { title: 'Family Mass' });

  test('changes to different parts of one time both hold', () => {
    const theirs = christmasWith(onEve('16:00', { language: 'es' }));

    const { added } = applyDraft(theirs, renaming);

    expect(added).toMatchObject([{ title: 'Family Mass', language: 'es' }]);
  });

  test('a time that they deleted returns if this editor changed it', () => {
    expect(applyDraft(christmas, renaming).added).toMatchObject([{ title: 'Family Mass' }]);
  });

  test('a Mass that both added is there once', () => {
    const draft = withAdded(christmas, blankDraft(christmas), [onEve('16:00', { id: 'mine' })]);

    expect(applyDraft(sheet, draft).added).toHaveLength(1);
  });

  test('an answer that was changed and changed back does not undo theirs', () => {
    const unticked = withEdit(sheet, blankDraft(sheet), '16:00', { kept: false });
    const tickedAgain = withEdit(sheet, unticked, '16:00', { kept: true });
    const theirs = christmasWith(onEve('16:00', { kept: false }));

    expect(changesSheet(theirs, tickedAgain)).toBe(false);
  });
});

describe('the message to the parish', () => {
  const voice = { language: 'en', detailsOf: () => [] } satisfies Parameters<
    typeof sheetMessage
  >[1];

  test('says what is on and what is off, day by day', () => {
    const sheet = christmasWith(onEve('16:00'), onEve('08:00', { kept: false }), onEve('00:00'));

    expect(sheetMessage(sheet, voice).body.split('\n')).toEqual([
      'Friday, December 24',
      'Taking place:',
      '4:00 PM: Christmas Mass',
      'Cancelled:',
      '8:00 AM: Christmas Mass',
      '',
      'Saturday, December 25',
      '12:00 AM (Friday night): Christmas Mass',
    ]);
  });

  test('says in its title that Mass is off, though a festival goes on', () => {
    const festival = onEve('12:00', { category: 'event', title: 'Festival' });
    const sheet = christmasWith(festival, onEve('16:00', { kept: false }));

    expect(sheetMessage(sheet, voice).title).toBe('Mass is cancelled: Christmas');
  });

  test('keeps its Masses when other times must give way to the limit', () => {
    const meetings = Array.from({ length: 30 }, (_, id) =>
      onEve('09:00', { id: String(id), category: 'event', title: 'Meeting '.repeat(15) }),
    );

    const { body } = sheetMessage(christmasWith(...meetings, onEve('22:00')), voice);

    expect(body.length).toBeLessThanOrEqual(limits.messageLength);
    expect(body).toMatch(/10:00 PM: Christmas Mass[^]*calendar for the rest\.$/);
  });
});
