import { join } from 'node:path';
import { createReaderPool } from '@parish/server/files/reader-pool';
import { Refusal } from '@parish/server/refusal';
import { expect, test, vi } from 'vitest';

const entry = join(import.meta.dirname, 'unruly-readers.ts');
const usualLimits = { seconds: 60, megabytes: 400, idleSeconds: 5, idleMegabytes: 250 };

function startPool(limits = {}) {
  const run = createReaderPool(entry, { ...usualLimits, ...limits });

  return (reader, { args = [], signal = undefined } = {}) =>
    run({ reader, source: Buffer.from('a file'), args }, signal);
}

const hasEnded = (pid) =>
  vi.waitFor(() => expect(() => process.kill(pid, 0)).toThrow('ESRCH'), { timeout: 20_000 });

test('one process reads file after file', async () => {
  const read = startPool();

  expect(await read('pid')).toBe(await read('pid'));
});

test('a reader’s refusal arrives as a refusal', async () => {
  const refusal = await startPool()('refuse').catch((error) => error);

  expect(refusal).toStrictEqual(new Refusal('bad_input', 'Row 2 is wrong'));
});

test('a reader’s fault arrives with its stack', async () => {
  const fault = await startPool()('fail').catch((error) => error);

  expect(fault.stack).toMatch(/^TypeError: A fault of ours\s+at .*unruly-readers/);
});

test('a reader is given none of the server’s secrets', async () => {
  vi.stubEnv('SECRET_KEY', 'a secret');

  expect(await startPool()('environment')).not.toHaveProperty('SECRET_KEY');
});

test('a file that takes too long is refused', async () => {
  const read = startPool({ seconds: 0.01 });

  await expect(read('spin')).rejects.toThrow('takes too long to read');
});

test('a file that takes too much memory outside the heap is refused', async () => {
  const read = startPool({ megabytes: 200 });

  await expect(read('keepAndSpin', { args: [200] })).rejects.toThrow('too much memory');
});

test('a hang-up ends the process that is reading', async () => {
  const read = startPool();
  const pid = await read('pid');
  const caller = new AbortController();
  const reading = read('spin', { signal: caller.signal });

  caller.abort(new Error('Hung up'));

  await expect(reading).rejects.toThrow('Hung up');
  await hasEnded(pid);
});

test('a process that died while idle is replaced', async () => {
  const read = startPool();
  const pid = await read('pid');
  process.kill(pid, 'SIGKILL');
  await hasEnded(pid);

  expect(await read('pid')).not.toBe(pid);
});

test('an idle process is ended', async () => {
  const read = startPool({ idleSeconds: 0 });

  await hasEnded(await read('pid'));
});

test('a process that has grown large is not used again', async () => {
  const read = startPool();
  const pid = await read('pid');

  await read('keep', { args: [200] });

  expect(await read('pid')).not.toBe(pid);
});
