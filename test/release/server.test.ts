import { exec, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { createClient } from '@parish/client';
import { createScratchDatabase, dropScratchDatabase } from '@parish/dev-server/databases';
import { environmentWithoutProviders } from '@parish/dev-server/environment';
import { createReaderPool } from '@parish/server/files/reader-pool';
import { createFaults } from '@parish/stand-ins/server/faults';
import { startMailSink } from '@parish/stand-ins/server/mail-sink';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { readAddress } from '../../bench/listener';
import { pdf } from '../support/pdf';
import { requiredSettings } from '../support/required-settings';

const steps = [
  'npm ci -w @parish/server -w @parish/office',
  'npm run build',
  'npm ci -w @parish/server --omit=dev',
  'npm run command -- migrate',
  'npm run command -- import-content content',
];

// The Gospel of 17 January 2027, in invented words.
const verses = Array.from({ length: 51 }, (_, index) => `\\v ${index + 1} Verse ${index + 1}.`);
const gospelOfJohn = ['\\id JHN', '\\c 1', '\\p', ...verses].join('\n');

// Outside the repository, so that Node cannot fall back on its node_modules.
const folder = await mkdtemp(join(tmpdir(), 'parish-release-'));
const sink = await startMailSink(createFaults());
const env = {
  ...environmentWithoutProviders(),
  ...requiredSettings,
  NODE_ENV: undefined,
  NODE_PATH: undefined,
  npm_config_prefer_offline: 'true',
  npm_config_audit: 'false',
  DATABASE_URL: await createScratchDatabase('release'),
  SMTP_URL: sink.url,
  MAIL_FROM: 'parish@example.org',
  HOST: '127.0.0.1',
  PORT: '0',
};

let url;

beforeAll(async () => {
  const run = promisify(exec);
  await run(`git archive HEAD | tar -x -C "${folder}"`);

  await mkdir(join(folder, 'content/bible/en'), { recursive: true });
  await writeFile(join(folder, 'content/bible/en/john.usfm'), gospelOfJohn);
  for (const step of steps) await run(step, { cwd: folder, env });

  // npm leaves TypeScript installed, as a library's optional peer. The server must not need it.
  await rm(join(folder, 'node_modules/typescript'), { recursive: true, force: true });

  // In a group of its own, so that npm and the server can be stopped together.
  const stdio = ['ignore', 'pipe', 'inherit'];
  const server = spawn('npm', ['start'], { cwd: folder, env, stdio, detached: true });
  url = await readAddress(server.stdout);
  server.stdout.resume();

  return async () => {
    process.kill(-server.pid);
    await once(server, 'close');
  };
});

afterAll(async () => {
  await sink.stop();
  await dropScratchDatabase(env.DATABASE_URL);
  await rm(folder, { recursive: true });
});

test.each(steps)('the manual has the step "%s"', async (step) => {
  expect(await readFile('docs/operator/running.md', 'utf8')).toContain(step);
});

test('the build tools, the test tools and the stand-ins are not left installed', () => {
  const tools = ['tsx', 'esbuild', 'vite', 'vitest', 'expo', '@parish/stand-ins'];

  expect(tools.filter((name) => existsSync(join(folder, 'node_modules', name)))).toEqual([]);
});

test('the release is ready', async () => {
  expect((await fetch(`${url}/health`)).status).toBe(200);
});

test('the release serves readings from the Bible that was loaded', async () => {
  const { sets } = await createClient({ baseUrl: url, fetch }).getReadings('2027-01-17');

  expect(sets[0].readings.at(-1).text).toContain('Verse 35.');
});

test('the release serves the office', async () => {
  expect((await fetch(`${url}/office`)).status).toBe(200);
});

test('the release mails a sign-in code', async () => {
  await createClient({ baseUrl: url, fetch }).requestCode({ email: 'maria@example.org' });

  expect(sink.emails).toMatchObject([
    { to: 'maria@example.org', subject: expect.stringMatching(/\d{6}/) },
  ]);
});

test('the release has what it needs to draw a PDF', async () => {
  const entry = join(folder, 'apps/server/dist/reader-main.js');
  const read = createReaderPool(entry, {
    seconds: 90,
    megabytes: 768,
    idleSeconds: 0,
    idleMegabytes: 0,
  });

  const pages = await read({
    reader: 'flyer',
    source: pdf([{ text: 'Fish fry' }]),
    args: ['parish'],
  });

  expect(pages).toMatchObject([{ words: 'Fish fry' }]);
});
