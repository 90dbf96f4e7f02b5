import { once } from 'node:events';
import { mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { downloadContent } from '@parish/server/features/library/content-folder/download-content';
import { importContent } from '@parish/server/features/library/content-folder/import-content';
import { zipSync } from 'fflate';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../support/test-server';

const { context, given, stop } = await startTestServer();
afterAll(stop);

const photo = await given.photo();
const zip = zipSync({ 'MRK.usfm': Buffer.from('\\id MRK\n\\c 1\n\\v 1 The beginning.') });

/** Plays both sites. `angelusReplies` are the first answers for one of the paintings. */
async function givenSites(angelusReplies = [], bibleZip = zip) {
  const requests = [];
  const server = createServer((request, response) => {
    requests.push(request);
    const reply = request.url.includes('Angelus') && angelusReplies.shift();

    if (reply) response.writeHead(reply.status, reply.headers).end(reply.body);
    else response.end(request.url.endsWith('.zip') ? bibleZip : photo);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const folder = await mkdtemp(join(tmpdir(), 'content-'));
  onTestFinished(() => rm(folder, { recursive: true }));

  const url = `http://127.0.0.1:${server.address().port}`;
  const download = () =>
    downloadContent({
      folder,
      ebibleUrl: url,
      commonsUrl: url,
      userAgent: 'test/1',
      report: () => undefined,
    });

  return { folder, requests, download };
}

async function givenBook(path) {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, '\\id GEN\n\\c 1\n\\v 1 Al principio.');
}

test('a downloaded folder is one that the importer loads', async () => {
  const { folder, download } = await givenSites();

  await download();

  expect(await importContent(context, folder)).toEqual([
    'art: 40 in the manifest',
    'photos: 24 in the manifest',
    'bible/en: 1 of 73 books, imported',
    'bible/es: 1 of 73 books, imported',
  ]);
});

test('every request says who is asking', async () => {
  const { requests, download } = await givenSites();

  await download();

  expect(new Set(requests.map(({ headers }) => headers['user-agent']))).toEqual(
    new Set(['test/1']),
  );
});

test('a request that is told to slow down is made again', async () => {
  const { download } = await givenSites([{ status: 429, headers: { 'retry-after': '0' } }]);

  expect(await download()).toEqual([]);
});

test.each([
  ['is gone', { status: 404 }],
  ['is answered by a login page', { status: 200, body: '<html>Sign in</html>' }],
])('a picture that %s is all that is left out', async (_fault, reply) => {
  const { folder, download } = await givenSites([reply]);

  expect(await download()).toEqual([join(folder, 'art', 'ordinary-angelus.jpg')]);
});

test('a Bible archive without a book still counts as missing', async () => {
  const { folder, download } = await givenSites([], zipSync({ 'copr.htm': Buffer.from('Moved') }));

  expect(await download()).toEqual([join(folder, 'bible', 'en'), join(folder, 'bible', 'es')]);
});

test('a second run fetches only what the first missed', async () => {
  const { requests, download } = await givenSites([{ status: 404 }]);
  await download();
  requests.length = 0;

  await download();

  expect(requests.map(({ url }) => url)).toEqual([expect.stringContaining('Angelus')]);
});

test('the Spanish Bible is the Latin American edition', async () => {
  const { requests, download } = await givenSites();

  await download();

  expect(requests.map(({ url }) => url)).toContain('/Scriptures/spabll_usfm.zip');
});

test.each([
  ['the former Spanish edition', 'es'],
  ['an interrupted download', 'es.part'],
])('no book of %s is mixed into the new Bible', async (_leftover, name) => {
  const { folder, download } = await givenSites();
  await givenBook(join(folder, 'bible', name, '02-GENspablm.usfm'));

  await download();

  expect(await readdir(join(folder, 'bible', 'es'))).toEqual(['MRK.usfm']);
});

test('the former Spanish edition is set aside, not deleted', async () => {
  const { folder, download } = await givenSites();
  await givenBook(join(folder, 'bible', 'es', '02-GENspablm.usfm'));

  await download();

  expect(await readdir(join(folder, 'bible', 'es.old'))).toEqual(['02-GENspablm.usfm']);
});

test('a Bible that the publisher put in the folder stays', async () => {
  const { folder, download } = await givenSites();
  await givenBook(join(folder, 'bible', 'es', 'GEN.usfm'));

  await download();

  expect(await readdir(join(folder, 'bible', 'es'))).toEqual(['GEN.usfm']);
});

test("a second run keeps the publisher's own rows in a manifest", async () => {
  const { folder, download } = await givenSites();
  const manifest = join(folder, 'art', 'manifest.csv');
  await download();
  await writeFile(manifest, 'file,title,artist\nours.jpg,Our Window,A parishioner');

  await download();

  expect(await readFile(manifest, 'utf8')).toContain('ours.jpg,Our Window,A parishioner');
});
