// What every route shares. Some tests add a route of their own to see it.
import { createApi } from '@parish/server/http/api';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { z } from 'zod';
import { startTestServer } from '../support/test-server';

const { url, context, logLines, stop } = await startTestServer();
afterAll(stop);

const open = { config: { access: 'anyone' } };

async function post(payload) {
  const api = await createApi(context);
  const body = z.object({ blocks: z.array(z.object({ text: z.string() })) });
  api.post('/notes', { ...open, schema: { body } }, () => ({}));

  return api.inject({
    method: 'POST',
    url: '/notes',
    headers: { 'content-type': 'application/json' },
    payload,
  });
}

test('a route that does not say who may call it stops the start-up', async () => {
  const api = await createApi(context);

  expect(() => api.get('/secrets', () => ({}))).toThrow('GET /secrets must say who may call it');
});

test.each([
  ['/v1/nowhere', 404, 'not_found'],
  ['/v1/parishes/%E0%A4%A', 400, 'bad_input'],
  ['/v1/parishes/a%00b', 400, 'bad_input'],
  [`/v1/parishes/${'a'.repeat(101)}`, 400, 'bad_input'],
  ['/v1/parishes?q=one&q=two', 400, 'bad_input'],
  ['/v1/events', 400, 'bad_input'],
  ['/v1/events?parishIds=%00&from=2027-01-01&to=2027-01-01', 400, 'bad_input'],
])('%s gets a %i in the one shape of error', async (path, status, code) => {
  const response = await fetch(url + path);

  expect(response.status).toBe(status);
  expect(await response.json()).toEqual({ error: { code, message: expect.any(String) } });
});

test.each([
  ['{"blocks":[{}]}', 'The text of item 1 of the contents is required'],
  [
    '{"blocks":[{"text":"\\u0000"}]}',
    'The text of item 1 of the contents has a character that is not text',
  ],
  [
    '{"blocks":[{"text":"\\ud83d"}]}',
    'The text of item 1 of the contents has a character that is not text',
  ],
  ['', 'The request must be of type object'],
  ['{"blocks":[],"__proto__":{}}', expect.stringContaining('not valid JSON')],
  ['{"blocks":', expect.stringContaining('not valid JSON')],
])('the body %s is refused', async (payload, message) => {
  expect((await post(payload)).json()).toEqual({ error: { code: 'bad_input', message } });
});

test.each(['PUT', 'POST', 'DELETE'])('a %s that declares JSON may have no body', async (method) => {
  const api = await createApi(context);
  api.route({ ...open, method, url: '/bell', handler: () => ({}) });

  const reply = await api.inject({
    method,
    url: '/bell',
    headers: { 'content-type': 'application/json' },
  });

  expect(reply.statusCode).toBe(200);
});

test('an emoji is text', async () => {
  expect((await post('{"blocks":[{"text":"🙏"}]}')).statusCode).toBe(200);
});

test('a body of more than a megabyte is too large', async () => {
  expect((await post(' '.repeat(2 ** 20 + 1))).statusCode).toBe(413);
});

async function meetFault() {
  const api = await createApi(context);
  api.get('/broken', open, () => {
    throw Object.assign(new Error('duplicate key'), { detail: 'ann@example.org' });
  });

  return api.inject('/broken');
}

test('the caller learns nothing of a fault of ours', async () => {
  expect((await meetFault()).json().error).toEqual({
    code: 'internal',
    message: 'Something went wrong on our side',
  });
});

test("a fault of ours is logged without people's data", async () => {
  await meetFault();

  expect(logLines.join()).toContain('duplicate key');
  expect(logLines.join()).not.toContain('ann@example.org');
});

test('a request is logged by its route, without the search, position or caller', async () => {
  await fetch(`${url}/v1/parishes?q=Peoria&lat=40.6936&lng=-89.589`);

  const { level, time, pid, hostname, reqId, ms, ...rest } = JSON.parse(logLines.at(-1));

  expect(rest).toEqual({ method: 'GET', route: '/v1/parishes', status: 200 });
});

/** Gives a way to search through a proxy, once a minute for each caller. */
async function strictServer() {
  const server = await startTestServer({ REQUESTS_PER_MINUTE: '1' });
  onTestFinished(server.stop);

  return (address) =>
    fetch(`${server.url}/v1/parishes?q=Spr`, { headers: { 'x-forwarded-for': address } });
}

test('a caller past the limit is told to wait', async () => {
  const searchFrom = await strictServer();
  await searchFrom('203.0.113.1');

  const again = await searchFrom('203.0.113.1');

  expect(again.status).toBe(429);
  expect(await again.json()).toMatchObject({ error: { code: 'too_often' } });
});

test('callers behind one proxy each have their own limit', async () => {
  const searchFrom = await strictServer();
  await searchFrom('203.0.113.1');

  expect((await searchFrom('203.0.113.2')).status).toBe(200);
});

test('replies carry security headers', async () => {
  const { headers } = await fetch(`${url}/v1/calendar/2027-01-10`);

  expect(headers.get('x-content-type-options')).toBe('nosniff');
});

test("the OpenAPI document gives a route's parameters, reply and errors", async () => {
  const { paths } = await (await fetch(`${url}/v1/openapi.json`)).json();

  const { parameters, responses } = paths['/v1/events'].get;

  expect(parameters.map(({ name }) => name)).toEqual(['parishIds', 'from', 'to']);
  expect(responses[200].content['application/json'].schema.required).toEqual(['occurrences']);
  expect(responses.default.content['application/json'].schema.required).toEqual(['error']);
});
