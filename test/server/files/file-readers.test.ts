import { createFileReaders, queueLimits } from '@parish/server/file-readers';
import { expect, test } from 'vitest';

const fileReaders = createFileReaders();
const source = Buffer.from('Sunday Mass 9am');

const readFor = (parishId, signal) => fileReaders.read('schedule', { source, parishId, signal });

/** One file that is being read, and as many as may wait. */
const fillQueue = (parishId) =>
  Promise.allSettled(Array.from({ length: 1 + queueLimits.queueLength }, () => readFor(parishId)));

test('a file that finds the queue full is refused as busy', async () => {
  const others = fillQueue('st-odo');

  await expect(readFor('st-odo')).rejects.toMatchObject({ code: 'busy' });
  await others;
});

test('a parish that fills the queue leaves a reader for another', async () => {
  const others = fillQueue('st-odo');

  expect(await readFor('st-ann')).toMatchObject({ times: [{ start: '09:00' }] });
  await others;
});

test('a file whose sender hangs up does not wait for its turn', async () => {
  const first = readFor('st-odo');
  const sender = new AbortController();
  const second = readFor('st-odo', sender.signal);

  sender.abort(new Error('Hung up'));

  await expect(Promise.race([first, second])).rejects.toThrow('Hung up');
  await first;
});
