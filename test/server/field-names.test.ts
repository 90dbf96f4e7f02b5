import { globSync, readFileSync } from 'node:fs';
import { describeField, fieldNames } from '@parish/server/http/field-names';
import { afterAll, expect, test } from 'vitest';
import { z } from 'zod';
import { startTestServer } from '../support/test-server';
import { recordRoutes } from './record-routes';

const { server, routes } = await recordRoutes(() => startTestServer({ PROCESS_ROLE: 'api' }));
afterAll(server.stop);

const codeName = /\b([a-z]+[A-Z]\w*|rrule|lat|lng|q|timezone)\b/;

/** At any depth, and in every choice of a union. */
function fieldsIn(jsonSchema) {
  if (typeof jsonSchema !== 'object' || jsonSchema === null) return [];

  return [
    ...Object.keys(jsonSchema.properties ?? {}),
    ...Object.values(jsonSchema).flatMap(fieldsIn),
  ];
}

test('every field of the contract’s requests has a name that people know', () => {
  const fields = routes
    .filter(({ url }) => url.startsWith('/v1/'))
    .flatMap(({ schema = {} }) => [schema.params, schema.querystring, schema.body])
    .filter(Boolean)
    .flatMap((part) => fieldsIn(z.toJSONSchema(part, { io: 'input' })));

  expect(Object.keys(fieldNames).sort()).toEqual([...new Set(fields)].sort());
});

test('no refusal or check is worded with a field’s name in the code', () => {
  const wording = /(?:new Refusal\(\s*[\w.']+,\s*['`]|['`](?=must ))([^'`]*)/g;
  const messages = globSync('{apps/server,packages/contract}/src/**/*.ts')
    .flatMap((file) => [...readFileSync(file, 'utf8').matchAll(wording)])
    .map(([, message]) => message.replace(/\$\{[^}]*\}?/g, '…'));

  expect(messages).toContain('must not be empty');
  expect(messages.filter((message) => codeName.test(message))).toEqual([]);
});

test('a refusal calls a field what its form does', async () => {
  const parish = await server.given.parish();
  const { api } = await server.given.staff(parish);

  const saving = api.editParish(parish.id, { ...parish, postalCode: undefined });

  await expect(saving).rejects.toThrow('The ZIP is required');
});

test('an item of a list is counted from one', () => {
  expect(describeField(['clergy', 1, 'name'])).toBe('The name of item 2 of the clergy');
});
