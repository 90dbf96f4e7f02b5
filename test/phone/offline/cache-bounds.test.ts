import { saveReplies } from '@parish/phone/src/data/saved-replies';
import { createMemoryStore } from '@parish/stand-ins/device/memory-store';
import { screen } from '@testing-library/react-native';
import { paragraphs } from '../support/bulletins';
import { reopenWithNoSignal, untilSaved } from '../support/offline';
import { openApp } from '../support/open-app';
import { given } from '../support/server';

function browseParishes(cache, count, reply = 'a parish') {
  for (let number = 1; number <= count; number++) {
    saveReplies(cache, [{ key: `parish/${number}`, reply }]);
  }
}

const savedParishes = (cache) => cache.keys().filter((key) => key.startsWith('parish/'));

test('only 200 browsed replies are kept', () => {
  const cache = createMemoryStore();

  browseParishes(cache, 250);

  expect(savedParishes(cache)).toHaveLength(200);
});

test('the oldest browsed replies leave once they pass three million bytes', () => {
  const cache = createMemoryStore();
  const replyOf900KB = 'ñ'.repeat(450_000);

  browseParishes(cache, 5, replyOf900KB);

  expect(savedParishes(cache)).toEqual(['parish/3', 'parish/4', 'parish/5']);
});

test('the bounds hold after the cache’s own index is damaged', () => {
  const cache = createMemoryStore();
  browseParishes(cache, 200);
  cache.set('notes/index.v1', '[{"key":');

  saveReplies(cache, [{ key: 'parish/new', reply: 'a parish' }]);

  expect(savedParishes(cache)).toHaveLength(200);
});

test('no amount of browsing evicts today’s readings', async () => {
  const device = await openApp();
  await untilSaved(device, 'readings', '2027-01-21', 'us', 'en');

  browseParishes(device.cache, 450);
  await reopenWithNoSignal(device, { at: '/readings' });

  expect(screen.getByText(/^Luke 4:14-22/)).toBeVisible();
});

test('no amount of browsing evicts an opened bulletin', async () => {
  const bulletin = await given.bulletin(await given.parish(), { blocks: paragraphs('Fish fry') });
  const device = await openApp({ at: `/bulletins/${bulletin.id}` });
  await screen.findByText('Fish fry');

  browseParishes(device.cache, 450);
  await reopenWithNoSignal(device, { at: `/bulletins/${bulletin.id}` });

  expect(await screen.findByText('Fish fry')).toBeVisible();
});
