import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { connectDatabase } from '@parish/server/db/database';
import { closeJobs, connectJobs, queues } from '@parish/server/jobs';
import { createLog } from '@parish/server/log';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../support/database-template';
import { createCertificates, startTlsProxy } from '../support/tls-database';

const log = createLog('error', process.stderr);
const folder = await mkdtemp(join(tmpdir(), 'parish-tls-'));
const certificates = createCertificates();
const proxy = await startTlsProxy(await createTestDatabase(), certificates);

afterAll(async () => {
  proxy.stop();
  await rm(folder, { recursive: true });
});

const addressWith = (file) => `${proxy.url}?sslmode=verify-full&sslrootcert=${join(folder, file)}`;

async function addressTrusting({ ca }) {
  await writeFile(join(folder, 'ca.pem'), ca);
  return addressWith('ca.pem');
}

test('the documented address reaches a database that has its own authority', async () => {
  const db = await connectDatabase(await addressTrusting(certificates), log);
  onTestFinished(() => db.destroy());

  expect(await db.selectFrom('parishes').select('id').execute()).toEqual([]);
});

test('the job queue works with the same address', async () => {
  const jobs = await connectJobs(await addressTrusting(certificates), log);
  onTestFinished(() => closeJobs(jobs));

  const id = await jobs.send(queues.housekeeping);

  expect(await jobs.fetch(queues.housekeeping)).toMatchObject([{ id }]);
});

test("without the authority's certificate, the error says what to add", async () => {
  await expect(connectDatabase(`${proxy.url}?sslmode=verify-full`, log)).rejects.toThrow(
    'end the address with ?sslmode=verify-full&sslrootcert=',
  );
});

test("a database with another authority's certificate is refused", async () => {
  const address = await addressTrusting(createCertificates());

  await expect(connectDatabase(address, log)).rejects.toThrow(
    "Get the certificate of the database's authority",
  );
});

test('a host name that is not in the certificate is refused', async () => {
  const address = (await addressTrusting(certificates)).replace('127.0.0.1', 'localhost');

  await expect(connectDatabase(address, log)).rejects.toThrow('must have the host name');
});

test('a certificate file that is missing is named', async () => {
  await expect(connectDatabase(addressWith('missing.pem'), log)).rejects.toThrow(
    /missing\.pem.*sslrootcert must be the full path/s,
  );
});
