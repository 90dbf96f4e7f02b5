import type { FastifyReply } from 'fastify';
import type { Context } from '../../../context';
import type { Api } from '../../../http/api';
import { sendPage } from '../../../pages/page';
import { chooseChannels } from '../../people/choices/choose-channels';
import { choicesUrl } from '../../people/lists/choices-link';
import { Link, urlOfLink } from '../delivery/unsubscribe-links';
import { brokenLinkPage, stepPage, type Step } from './pages';
import { findSubscription } from './subscriptions';

const path = '/unsubscribe/:messageId/:userId/:signature';
const schema = { hide: true, params: Link };

export function unsubscribeRoutes(api: Api, context: Context): void {
  async function take(step: Step, link: Link, reply: FastifyReply) {
    const subscription = await findSubscription(context, link);
    if (!subscription) return sendPage(reply.status(404), brokenLinkPage);

    if (step !== 'asking') {
      const email = step === 'subscribed';
      await chooseChannels(context, subscription.userId, subscription, { email });
    }

    const { settings } = context;
    const choicesLink = choicesUrl(settings, { ...subscription, address: subscription.email });

    return sendPage(reply, stepPage(step, subscription, urlOfLink(settings, link), choicesLink));
  }

  void api.register((pages: Api, _options, done) => {
    // Mail apps post either kind of form (RFC 8058). The URL has all we need, so the body is
    // ignored.
    pages.removeAllContentTypeParsers();
    pages.addContentTypeParser('*', { parseAs: 'buffer' }, () => Promise.resolve(null));

    // Mail scanners open links, so a GET only shows a confirmation form.
    pages.get(path, { config: { access: 'anyone' }, schema }, ({ params }, reply) =>
      take('asking', params, reply),
    );

    pages.post(path, { config: { access: 'anyone' }, schema }, ({ params }, reply) =>
      take('unsubscribed', params, reply),
    );

    pages.post(`${path}/undo`, { config: { access: 'anyone' }, schema }, ({ params }, reply) =>
      take('subscribed', params, reply),
    );

    done();
  });
}
