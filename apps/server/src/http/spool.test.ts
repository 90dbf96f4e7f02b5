import { EventEmitter, once } from 'node:events';
import { readFile, rm } from 'node:fs/promises';
import { PassThrough } from 'node:stream';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { silenceMilliseconds, spool } from './spool';

beforeEach(() => void vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] }));
afterEach(() => void vi.useRealTimers());

function beginUpload() {
  const body = new PassThrough();
  const arrivals = new EventEmitter();
  const spooled = spool(body, () => arrivals.emit('chunk'));

  async function send(text: string) {
    const arrival = once(arrivals, 'chunk');
    body.write(text);
    await arrival;
  }

  return { body, spooled, send };
}

test('an upload that goes silent is ended', async () => {
  const { spooled, send } = beginUpload();
  await send('Ave');

  vi.advanceTimersByTime(silenceMilliseconds);

  await expect(spooled).rejects.toThrow('broken off');
});

test('a slow upload that keeps coming arrives whole', async () => {
  const { body, spooled, send } = beginUpload();

  for (const word of ['Ave ', 'maris ', 'stella']) {
    vi.advanceTimersByTime(silenceMilliseconds - 1);
    await send(word);
  }
  body.end();
  const path = await spooled;
  onTestFinished(() => rm(path));

  expect(await readFile(path, 'utf8')).toBe('Ave maris stella');
});
