import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { text } from 'node:stream/consumers';
import { environmentWithoutProviders } from '@parish/dev-server/environment';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../support/database-template';
import { requiredSettings } from '../support/required-settings';

const production = 'apps/server/src/main.ts';
const development = 'dev/server/main.ts';

function run(entry, settings) {
  const env = {
    ...environmentWithoutProviders(),
    ...requiredSettings,
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'info',
    ...settings,
  };
  const child = spawn(process.execPath, ['--import=tsx', entry], { env });
  onTestFinished(() => child.kill());

  const ending = Promise.all([once(child, 'exit'), text(child.stderr)]);
  return { child, ended: ending.then(([[code], complaint]) => ({ code, complaint })) };
}

function untilListening(child) {
  return new Promise((resolve) => {
    child.stdout.on('data', (line) => String(line).includes('listening') && resolve());
  });
}

async function unusedPort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();

  await once(listener.close(), 'close');
  return port;
}

test('the server does not start without a setting, and names it', async () => {
  const { ended } = run(production, { DATABASE_URL: undefined });

  expect(await ended).toEqual({
    code: 1,
    complaint: expect.stringMatching(/DATABASE_URL is required\n$/),
  });
});

// Windows has no signal that asks a process to stop.
test.skipIf(process.platform === 'win32')('the server stops cleanly when asked', async () => {
  const { child, ended } = run(production, { DATABASE_URL: await createTestDatabase() });
  await untilListening(child);

  child.kill('SIGTERM');

  expect(await ended).toMatchObject({ code: 0 });
});

test('a developer with no PostgreSQL running is told the remedy', async () => {
  const DATABASE_URL = `postgres://me@127.0.0.1:${await unusedPort()}/parish_dev`;

  const { complaint } = await run(development, { DATABASE_URL }).ended;

  expect(complaint).toMatch(
    /No PostgreSQL server answers at .* Start one, or set DATABASE_URL.*\n$/,
  );
});
