import { z } from 'zod';
import type { Context } from '../../../context';
import type { Api } from '../../../http/api';
import { currentParishIds } from '../../parishes/details/former-ids';

const aboutOneParish = /\/(parishes|favorites)\/:id(\/|$)/;

const Params = z.looseObject({ id: z.string() });

/** Lets a merged parish's id stand for the kept one, in every route that a parishioner calls. */
export function followMerges(api: Api, { db }: Context): void {
  api.addHook('preHandler', async (request) => {
    const { url = '', config } = request.routeOptions;

    // Other routes have checked the caller's rights over the id as it came, so it must not change.
    const isForParishioners = config.access === 'anyone' || config.access === 'signed-in';
    if (!isForParishioners || !aboutOneParish.test(url)) return;

    const params = Params.parse(request.params);
    const [id] = await currentParishIds(db, [params.id]);
    request.params = { ...params, id };
  });
}
