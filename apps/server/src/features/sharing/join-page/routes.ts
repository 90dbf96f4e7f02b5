import formbody from '@fastify/formbody';
import type { Context } from '../../../context';
import type { Api } from '../../../http/api';
import { codeRoutes } from './code-routes';
import { detailsRoutes } from './details-routes';

/** Each form that succeeds is answered with a redirect, so Back and Reload send nothing again. */
export function joinPageRoutes(api: Api, context: Context): void {
  // A scope of its own, so that the JSON routes accept no forms.
  api.register(async (pages: Api) => {
    await pages.register(formbody);

    detailsRoutes(pages, context);
    codeRoutes(pages, context);
  });
}
