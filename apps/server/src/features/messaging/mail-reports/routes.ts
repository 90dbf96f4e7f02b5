import type { FastifyRequest } from 'fastify';
import { isSameSignature } from '../../../auth/tokens';
import type { Context } from '../../../context';
import type { Api } from '../../../http/api';
import { Refusal } from '../../../refusal';
import { PostmarkRecord, readPostmarkRecord } from './postmark';
import { recordMailReport } from './record-mail-report';
import { readSesNotification, SnsMessage } from './ses';

export function mailReportRoutes(api: Api, context: Context): void {
  void api.register((webhooks: Api, _options, done) => {
    // Amazon SNS labels its JSON as plain text.
    const parseJson = webhooks.getDefaultJsonParser('error', 'error');
    webhooks.addContentTypeParser('text/plain', { parseAs: 'string' }, parseJson);

    webhooks.addHook('preParsing', async (request, reply) => {
      if (hasPassword(context, request)) return;

      // Amazon SNS gives its password only after this challenge.
      void reply.header('www-authenticate', 'Basic realm="mail-reports"');
      throw new Refusal('signed_out', 'Give the user "reports" and MAIL_REPORTS_PASSWORD');
    });

    webhooks.post(
      '/mail-reports/ses',
      { config: { access: 'anyone' }, schema: { hide: true, body: SnsMessage } },
      async ({ body }, reply) => {
        if (body.Type === 'Notification') {
          const report = readSesNotification(body.Message);
          if (report) await recordMailReport(context, report);
        } else {
          // The operator opens it, since the server fetches no address that a caller names.
          context.log.warn({ link: body.SubscribeURL }, 'open this link to get reports from SES');
        }
        return reply.send();
      },
    );

    webhooks.post(
      '/mail-reports/postmark',
      { config: { access: 'anyone' }, schema: { hide: true, body: PostmarkRecord } },
      async ({ body }, reply) => {
        const report = readPostmarkRecord(body);
        if (report) await recordMailReport(context, report);

        return reply.send();
      },
    );

    done();
  });
}

function hasPassword({ settings }: Context, { headers }: FastifyRequest): boolean {
  const password = settings.MAIL_REPORTS_PASSWORD;
  if (!password) return false;

  return isSameSignature(headers.authorization ?? '', `Basic ${btoa(`reports:${password}`)}`);
}
