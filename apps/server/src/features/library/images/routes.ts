import { IdParams, ImageQuery, imageWidthFor, limits, Picture } from '@parish/contract';
import type { Context } from '../../../context';
import type { Api } from '../../../http/api';
import { withFileBodies } from '../../../http/file-body';
import { Refusal } from '../../../refusal';
import { storeUploadedImage } from './store-image';
import { getImage, getVariant, makeJpeg } from './variants';

const uploadsPerMinute = 60;

const libraryCaching = 'public, max-age=31536000, immutable';
// An upload can be taken down, so a CDN or a browser has to ask again soon.
const uploadCaching = 'public, max-age=60, must-revalidate';

export function imageRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/images/:id',
    {
      // Everyone on a church's Wi-Fi loads the same covers at once, from one address.
      config: { access: 'anyone', rateLimit: false },
      schema: {
        summary: 'A picture, in the narrowest kept width that is at least `width`',
        params: IdParams,
        querystring: ImageQuery,
      },
    },
    async ({ params, query }, reply) => {
      // Outside the cache, so that every process stops serving a picture once it is taken down.
      const image = await getImage(context, params.id);
      const width = imageWidthFor(Math.min(query.width, image.width));
      const isWebp = query.format === 'webp';

      return reply.sendCached({
        key: [image.id, width, query.format],
        headers: {
          'content-type': `image/${query.format}`,
          'cache-control': image.parishId ? uploadCaching : libraryCaching,
          'cross-origin-resource-policy': 'cross-origin',
        },
        lane: isWebp && image.madeWidths.includes(width) ? undefined : 'newPictureWidths',
        load: () => (isWebp ? getVariant(context, image, width) : makeJpeg(context, image, width)),
      });
    },
  );

  withFileBodies(api, { megabytes: limits.imageMegabytes, noun: 'picture' }, (scope) =>
    uploadRoute(scope, context),
  );
}

function uploadRoute(api: Api, context: Context): void {
  api.post(
    '/v1/parishes/:id/images',
    {
      config: { access: 'staff', rateLimit: { max: uploadsPerMinute } },
      schema: {
        summary: 'Upload a picture. The body is a JPEG, PNG, WebP or GIF file.',
        params: IdParams,
        response: { 200: Picture },
      },
    },
    ({ upload }) => {
      if (!upload?.size) throw new Refusal('bad_image', 'The request holds no picture');

      return storeUploadedImage(context, upload.file);
    },
  );
}
