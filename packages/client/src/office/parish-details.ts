import {
  PlaceCheck,
  StaffParish,
  type ParishEdit,
  type ParishEmail,
  type PlaceQuery,
} from '@parish/contract/office';
import { z } from 'zod';
import { path } from '../path';
import type { Send } from '../send';

export function parishDetailRequests(send: Send) {
  return {
    getParishDetails: (id: string) => send(path`/v1/parishes/${id}/details`, StaffParish),

    editParish: (id: string, json: ParishEdit) =>
      send(path`/v1/parishes/${id}/details`, StaffParish, { method: 'put', json }),

    setParishEmail: (id: string, json: ParishEmail) =>
      send(path`/v1/parishes/${id}/email`, StaffParish, { method: 'put', json }),

    checkPlace: (searchParams: PlaceQuery) =>
      send('/v1/parishes/place-check', PlaceCheck, { searchParams }),

    /** A ZIP file. There is no time-out, since it may hold years of pictures. */
    exportParish: (id: string) =>
      send(path`/v1/parishes/${id}/export`, z.instanceof(Blob), {
        readAs: 'blob',
        timeout: false,
        totalTimeout: false,
      }),
  };
}
