import { expect, test } from 'vitest';
import { pushPreview } from './message-previews';

const message = { parishName: 'St. Odo', title: 'Snow day', body: 'Stay home.' };

test("a group's push names the group and its parish", () => {
  expect(pushPreview({ ...message, groupName: 'Choir' }).title).toBe('Choir · St. Odo');
});

test('the longest message in three-byte characters leaves a push room for its ids', () => {
  const name = '한'.repeat(100);

  const preview = pushPreview({
    parishName: name,
    groupName: name,
    title: name,
    body: name.repeat(16),
  });

  expect(Buffer.byteLength(JSON.stringify(preview))).toBeLessThan(3000);
});
