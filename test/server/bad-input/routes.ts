import { z } from 'zod';
import { startTestServer } from '../../support/test-server';
import { recordRoutes } from '../record-routes';

const settings = {
  // No worker runs, so only a request changes a table.
  PROCESS_ROLE: 'api',
  REQUESTS_PER_MINUTE: '1000000',
  MAIL_REPORTS_PASSWORD: 'p'.repeat(32),
  APPLE_TEAM_ID: 'ABCDE12345',
  ANDROID_CERT_FINGERPRINTS: Array(32).fill('AB').join(':'),
};

/** The server, and every route that it serves. */
export async function startAndListRoutes() {
  const { server, routes } = await recordRoutes(() => startTestServer(settings));

  return { server, routes: routes.map(describeRoute) };
}

function describeRoute({ method, url, schema = {}, scope }) {
  const parts = ['params', 'querystring', 'body'].filter((part) => schema[part]);
  const input = z.object(Object.fromEntries(parts.map((part) => [part, schema[part]])));

  return {
    name: `${method} ${url}`,
    method,
    pattern: url,
    takesForm: scope.hasContentTypeParser('application/x-www-form-urlencoded'),
    fields: fieldsIn(z.toJSONSchema(input, { io: 'input' }), []),
  };
}

/** Each field at any depth, parents first. Of a union it takes the first choice, and of a list one item. */
function fieldsIn({ properties = {}, items }, parentPath) {
  const children = items ? [[0, items]] : Object.entries(properties);

  return children.flatMap(([key, child]) => {
    const path = [...parentPath, key];
    const schema = child.anyOf?.[0] ?? child;

    return [{ path, schema }, ...fieldsIn(schema, path)];
  });
}
