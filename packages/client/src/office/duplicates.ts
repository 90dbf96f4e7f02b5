import { Done, Parish } from '@parish/contract';
import { Duplicates, Twins, type PageQuery, type TwinQuery } from '@parish/contract/office';
import { path } from '../path';
import type { Send } from '../send';

export function duplicateRequests(send: Send) {
  return {
    listDuplicates: (searchParams: Partial<PageQuery> = {}) =>
      send('/v1/publisher/duplicates', Duplicates, { searchParams }),

    findTwins: ({ name, street, postalCode, lat, lng }: TwinQuery) =>
      send('/v1/publisher/twins', Twins, { searchParams: { name, street, postalCode, lat, lng } }),

    mergeParish: (duplicateId: string, keptId: string) =>
      send(path`/v1/publisher/parishes/${duplicateId}/merge`, Parish, {
        method: 'post',
        json: { keptId },
      }),

    setDistinct: (id: string, otherId: string, distinct: boolean) =>
      send(path`/v1/publisher/parishes/${id}/distinct/${otherId}`, Done, {
        method: 'put',
        json: { distinct },
      }),
  };
}
