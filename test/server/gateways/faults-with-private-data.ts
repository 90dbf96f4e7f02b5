import { createApi } from '@parish/server/http/api';
import { sql } from 'kysely';

const body = 'Pray for Agnes';
const address = 'ann@example.org';
const phone = '+12175550123';
const token = 'q3Zr8vK1mN5xT7wB2yC4dF6gH9jL0pS_aE-uIoYtRkM';
const search = 'Peoria';
const caller = '203.0.113.7';

export const privateData = /Pray|Agnes|ann@|2175550123|q3Zr8v|Peoria|203\.0\.113/;

/** Ways in which an error comes to hold what people gave us. */
export const faults = Object.entries({
  'a row that PostgreSQL quotes in its detail': ({ db }) =>
    db.transaction().execute(async (transaction) => {
      await sql`create temporary table notes (id int not null, body text, email text)`.execute(
        transaction,
      );
      await sql`insert into notes values (null, ${body}, ${address})`.execute(transaction);
    }),
  'a value that PostgreSQL quotes in its message': ({ db }) =>
    sql`select ${body}::uuid`.execute(db),
  'text that is not JSON': () => JSON.parse(body),
  'an argument that Node quotes': () => Buffer.alloc(body),
  'an error that names people': () => {
    throw new Error(`No way to ${address} or ${phone} by /links/${token}?q=${search}`);
  },
  'an error whose cause names someone': () => {
    throw new Error('Sending failed', { cause: new Error(`<${address}> is unknown`) });
  },
});

/** Meets the fault in a request that is itself full of private data. */
export async function failRequest(context, fault) {
  const api = await createApi(context);
  api.post('/notes/:id', { config: { access: 'anyone' } }, () => fault(context));

  await api.inject({
    method: 'POST',
    url: `/notes/${token}?q=${search}`,
    remoteAddress: caller,
    headers: { cookie: `session=${token}` },
    payload: { body, address, phone },
  });
}
