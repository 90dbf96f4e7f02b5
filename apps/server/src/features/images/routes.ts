import { IdParams, ImageQuery, limits, Picture } from '@parish/contract';
import { errorCodes } from 'fastify';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { Refusal } from '../../refusal';
import { storeImage } from './store-image';
import { getVariant } from './variants';

const uploadsPerMinute = 60;

export function imageRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/images/:id',
    {
      // Everyone on a church's Wi-Fi loads the same covers at once, from one address.
      config: { access: 'anyone', rateLimit: false },
      schema: {
        summary: 'A picture as WebP, in the narrowest kept width that is at least `width`',
        params: IdParams,
        querystring: ImageQuery,
      },
    },
    async ({ params, query }, reply) => {
      const variant = await getVariant(context, params.id, query.width);

      void reply.headers({
        'content-type': 'image/webp',
        'cache-control': 'public, max-age=31536000, immutable',
        'cross-origin-resource-policy': 'cross-origin',
        etag: `"${params.id}-${query.width}"`,
      });
      return variant;
    },
  );

  // In a scope of its own, so that no other route takes bytes.
  void api.register((scope: Api, _options, done) => {
    uploadRoute(scope, context);
    done();
  });
}

function uploadRoute(api: Api, context: Context): void {
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  api.setErrorHandler((error) => {
    if (!(error instanceof errorCodes.FST_ERR_CTP_BODY_TOO_LARGE)) throw error;

    throw new Refusal('too_large', `The picture is larger than ${limits.imageMegabytes} MB`);
  });

  api.post(
    '/v1/parishes/:id/images',
    {
      config: { access: 'staff', rateLimit: { max: uploadsPerMinute } },
      bodyLimit: limits.imageMegabytes * 1024 * 1024,
      schema: {
        summary: 'Upload a picture. The body is a JPEG, PNG, WebP or GIF file.',
        params: IdParams,
        response: { 200: Picture },
      },
    },
    ({ params, body }) => {
      if (!Buffer.isBuffer(body)) throw new Refusal('bad_image', 'The request holds no picture');

      return storeImage(context, params.id, body);
    },
  );
}
