import { importDirectory } from '@parish/server/features/directory/import/import-directory';
import { importTimes } from '@parish/server/features/directory/import/times/import-times';
import { importContacts } from '@parish/server/features/people/contact-import/import-contacts';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../support/test-server';

const server = await startTestServer();
afterAll(server.stop);

const directory = 'Name,State,Latitude,Longitude\nSt. Odo,IL,41.88,-87.63';

/** A file whose sender hangs up just after it has been read. */
function abandoned(text, parishId = null) {
  const sender = new AbortController();
  const read = (...args) =>
    server.context.fileReaders.read(...args).finally(() => sender.abort(new Error('Hung up')));

  return {
    context: { ...server.context, fileReaders: { read } },
    file: { source: Buffer.from(text), parishId, signal: sender.signal },
  };
}

test('a preview of contacts is not planned once its caller has gone', async () => {
  const parish = await server.given.parish();
  const { context, file } = abandoned('Email\nann@example.org', parish.id);

  const preview = importContacts(context, null, parish.id, file, { dryRun: true });

  await expect(preview).rejects.toThrow('Hung up');
});

test('a preview of a directory is not planned once its caller has gone', async () => {
  const { context, file } = abandoned(directory);

  await expect(importDirectory(context, file, { dryRun: true })).rejects.toThrow('Hung up');
});

test('a preview of times is not planned once its caller has gone', async () => {
  const parish = await server.given.parish();
  const { context, file } = abandoned(`ID,Day,Start\n${parish.id},Sunday,9:00 AM`);

  await expect(importTimes(context, file, { dryRun: true })).rejects.toThrow('Hung up');
});

test('an import whose file has been read is finished without its caller', async () => {
  const { context, file } = abandoned(directory);

  expect(await importDirectory(context, file, { dryRun: false })).toMatchObject({ added: 1 });
});
