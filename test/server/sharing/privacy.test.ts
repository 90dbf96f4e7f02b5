import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../support/test-server';

const { url, stop } = await startTestServer({ OPERATOR: 'Lantern Press, privacy@example.org' });
afterAll(stop);

test('the privacy page says who runs the service and how to reach them', async () => {
  const page = await (await fetch(`${url}/privacy`)).text();

  expect(page).toContain('Lantern Press, <a href="mailto:privacy@example.org">');
});

test('the privacy page says that mobile numbers are not shared for marketing', async () => {
  const page = await (await fetch(`${url}/privacy`)).text();

  expect(page).toMatch(/Mobile numbers .* not shared .* for marketing/);
});

test.each(['en', 'es'])('the terms in %s explain STOP and HELP', async (language) => {
  const page = await (await fetch(`${url}/terms?language=${language}`)).text();

  expect(page).toMatch(/STOP.*HELP/s);
});
