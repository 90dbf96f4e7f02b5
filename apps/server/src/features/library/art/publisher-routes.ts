import { Done, IdParams, limits, Picture } from '@parish/contract';
import { ArtworkEdit, EditableArtwork } from '@parish/contract/office';
import type { Context } from '../../../context';
import type { Api } from '../../../http/api';
import { fileOf, withFileBodies } from '../../../http/file-body';
import { storeUploadedImage } from '../images/store-image';
import { editArtwork, getArtwork, removeArtwork } from './edit-library';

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
      (request) => storeUploadedImage(context, fileOf(request)),
    );
  });

  api.get(
    '/v1/publisher/art/:id',
    {
      config: { access: 'publisher' },
      schema: {
        summary: 'An artwork as it stands now, with its version',
        params: IdParams,
        response: { 200: EditableArtwork },
      },
    },
    ({ params }) => getArtwork(context, params.id),
  );

  api.put(
    '/v1/publisher/art/:id',
    {
      config: { access: 'publisher' },
      schema: {
        summary: 'Add an artwork under an id made by the sender, or replace it',
        params: IdParams,
        body: ArtworkEdit,
        response: { 200: EditableArtwork },
      },
    },
    ({ params, body }) => editArtwork(context, params.id, body),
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
