import { randomUUID } from 'node:crypto';
import { getShortName } from '@parish/server/features/parishes/details/short-names';
import { codesFrom } from '../accounts/codes';

/** Uses the join page as a browser does. A page has the address at which its redirects ended. */
export function visitorOf(server) {
  const { lastCodeTo } = codesFrom(server);

  async function open(url, init) {
    const response = await fetch(url, init);
    const { status, headers } = response;

    return { url: response.url, status, headers, text: await response.text() };
  }

  function post(url, fields = {}) {
    const pairs = Object.entries(fields).flatMap(([name, value = []]) =>
      [value].flat().map((item) => [name, item]),
    );
    return open(url, { method: 'POST', body: new URLSearchParams(pairs) });
  }

  const addressOf = async ({ id }) => `${server.url}/${await getShortName(server.context.db, id)}`;

  async function sendDetails(parish, details) {
    const by = details.phone ? { by: 'phone', agreesToTexts: 'yes' } : { by: 'email' };
    const fields = { nonce: randomUUID(), name: 'Rosa Vega', ...by, ...details };

    return post(await addressOf(parish), fields);
  }

  const sendCode = (page, code) => post(page.url, { code });

  return {
    open,
    addressOf,
    sendDetails,
    sendCode,
    lastCodeTo,
    resend: (page) => post(page.url.replace('?', '/resend?')),
    join: async (parish, details) =>
      sendCode(await sendDetails(parish, details), lastCodeTo(details)),
  };
}
