import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../support/test-server';

const { url, stop } = await startTestServer({ OPERATOR: 'Lantern Press, privacy@example.org' });
afterAll(stop);

test('the privacy page says who runs the service and how to reach them', async () => {
  const page = await (await fetch(`${url}/privacy`)).text();

  expect(page).toContain('Lantern Press, <a href="mailto:privacy@example.org">');
});
