import { createServices } from '@parish/phone/src/services';
import { guestsPhone } from '../support/phone';

test('a query that succeeds without the server does not count as its answer', async () => {
  const device = guestsPhone({ fetch: async () => new Response('<html>Log in</html>') });
  const { api, queryClient, connection } = createServices(device);
  await expect(api.getChannels()).rejects.toThrow();

  await queryClient.query({ queryKey: ['local'], queryFn: () => 'from the phone' });

  expect(connection.getState().serverAnswers).toBe(false);
});
