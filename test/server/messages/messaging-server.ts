import { afterAll } from 'vitest';
import { startTestServer } from '../../support/test-server';

/** A test server for the rest of the file, with short ways to ask what was sent to whom. */
export async function startMessagingServer(...options: Parameters<typeof startTestServer>) {
  const server = await startTestServer(...options);
  const { given, outbox, worker } = server;
  afterAll(server.stop);

  let phonesUsed = 0;
  const newPhone = () => `+1217555${String(100 + phonesUsed++).padStart(4, '0')}`;

  return {
    ...server,
    newPhone,

    emailsTo: (address: string) => outbox.emails.filter(({ to }) => to === address),
    textsTo: (phone: string) => outbox.texts.filter(({ to }) => to === phone),
    pushesTo: (token: string) => outbox.pushes.filter(({ to }) => to === token),

    /** A member whom only SMS reaches. */
    givenTexter: (parish: { id: string }) =>
      given.member(parish, { phone: newPhone(), channels: { email: false, sms: true } }),

    /** Texts our number through the webhook, and waits for any reply. */
    textUs: async (from: string, body: string) => {
      const reply = await fetch(`${server.url}/twilio/inbound`, outbox.inboundRequest(from, body));
      if (!reply.ok) throw new Error(`The webhook answered ${reply.status}`);

      await worker.finish();
    },

    /** Sends a message, and waits until each of its deliveries has been tried once. */
    deliver: async (...details: Parameters<typeof given.message>) => {
      const message = await given.message(...details);
      await worker.finish();
      return message;
    },

    /** The message as its parish's staff now see it. */
    reportOn: async ({ id, parishId }: { id: string; parishId: string }) => {
      const staff = await given.staff({ id: parishId });
      return staff.api.getSentMessage(parishId, id);
    },
  };
}
