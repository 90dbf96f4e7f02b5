import { expect, test } from 'vitest';
import { orderAfter } from './dragged-order';

const heights = { anne: 60, bede: 100, clare: 60 };

test.each([
  ['anne', 49, ['anne', 'bede', 'clare']],
  ['anne', 51, ['bede', 'anne', 'clare']],
  ['anne', 900, ['bede', 'clare', 'anne']],
  ['bede', 0, ['anne', 'bede', 'clare']],
  ['clare', -51, ['anne', 'clare', 'bede']],
  ['clare', -900, ['clare', 'anne', 'bede']],
])('dragging %s by %i points gives %j', (id, distance, order) => {
  expect(orderAfter({ id, distance }, ['anne', 'bede', 'clare'], heights)).toEqual(order);
});
