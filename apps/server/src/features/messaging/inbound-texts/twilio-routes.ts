import formBody from '@fastify/formbody';
import { Id } from '@parish/contract';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '../../../context';
import type { Api } from '../../../http/api';
import { Refusal } from '../../../refusal';
import { recordStatus, StatusReport } from '../delivery/text-status';
import { InboundText, receiveText } from './receive-text';

const Fields = z.record(z.string(), z.unknown()).catch({});

export function twilioRoutes(api: Api, context: Context): void {
  void api.register(async (callbacks: Api) => {
    callbacks.removeAllContentTypeParsers();
    await callbacks.register(formBody);

    // Before validation, which drops fields that the signature covers.
    callbacks.addHook('preValidation', (request, _reply, next) => {
      next(isSigned(context, request) ? undefined : new Refusal('not_permitted', 'Not permitted'));
    });

    callbacks.post(
      '/twilio/status/:messageId/:userId',
      {
        config: { access: 'anyone' },
        schema: { hide: true, params: z.object({ messageId: Id, userId: Id }), body: StatusReport },
      },
      async ({ params, body }, reply) => {
        await recordStatus(context, params, body);
        return reply.status(204).send();
      },
    );

    callbacks.post(
      '/twilio/inbound',
      { config: { access: 'anyone' }, schema: { hide: true, body: InboundText } },
      async ({ body }, reply) => {
        await receiveText(context, body);
        return reply.type('text/xml').send('<Response/>');
      },
    );
  });
}

function isSigned({ smsSender, settings }: Context, { url, headers, body }: FastifyRequest) {
  const signature = headers['x-twilio-signature'];
  if (!smsSender || typeof signature !== 'string') return false;

  // Twilio signs the address that it called, which a proxy in front of us has since changed.
  return smsSender.isGenuineCallback({
    url: settings.PUBLIC_URL + url,
    signature,
    fields: Fields.parse(body),
  });
}
