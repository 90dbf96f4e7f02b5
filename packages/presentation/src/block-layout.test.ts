import { expect, test } from 'vitest';
import { scheduleLayoutOf } from './block-layout';

test.each([
  ['a day and its Masses', 'columns', 'Sunday', '8:00 AM · Sunday Mass\n'.repeat(6)],
  ['a collection and its sum', 'figures', 'Second collection, for the missions', '$1,204.50'],
  ['a sacrament and its rules', 'stacked', 'Baptism', 'Call the office a month ahead. '.repeat(3)],
])('%s are laid out as %s', (_row, layout, label, value) => {
  expect(scheduleLayoutOf([{ label, value }])).toBe(layout);
});
