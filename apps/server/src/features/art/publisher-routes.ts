import { Done, IdParams, limits, Picture } from '@parish/contract';
import { ArtworkEdit } from '@parish/contract/office';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { fileOf, withFileBodies } from '../../http/file-body';
import { storeImage } from '../images/store-image';
import { editArtwork, removeArtwork } from './edit-library';

export function artPublisherRoutes(api: Api, context: Context): void {
  withFileBodies(api, { megabytes: limits.imageMegabytes, noun: 'picture' }, (scope) => {
    scope.post(
      '/v1/publisher/images',
      {
        config: { access: 'publisher' },
        schema: {
          summary: 'Upload a picture for the library. The body is a JPEG, PNG, WebP or GIF file.',
          response: { 200: Picture },
        },
      },
      (request) => storeImage(context, null, fileOf(request)),
    );
  });

  api.put(
    '/v1/publisher/art/:id',
    {
      config: { access: 'publisher' },
      schema: {
        summary: 'Add an artwork under an id made by the sender, or replace it',
        params: IdParams,
        body: ArtworkEdit,
        response: { 200: Done },
      },
    },
    async ({ params, body }) => {
      await editArtwork(context, params.id, body);
      return {};
    },
  );

  api.delete(
    '/v1/publisher/art/:id',
    {
      config: { access: 'publisher' },
      schema: { summary: 'Remove an artwork', params: IdParams, response: { 200: Done } },
    },
    async ({ params }) => {
      await removeArtwork(context, params.id);
      return {};
    },
  );
}
