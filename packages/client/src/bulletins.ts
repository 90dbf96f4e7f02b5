import {
  Bulletin,
  Bulletins,
  Done,
  type BulletinEdit,
  type NewBulletin,
  type PageQuery,
  type Publishing,
} from '@parish/contract';
import { path } from './path';
import type { Send } from './send';

export function bulletinRequests(send: Send) {
  return {
    /** Published editions, newest first. */
    listBulletins: (parishId: string, searchParams: PageQuery = {}) =>
      send(path`/v1/parishes/${parishId}/bulletins`, Bulletins, { searchParams }),

    /** A draft is `not_found` to all but its parish's staff. */
    getBulletin: (id: string) => send(path`/v1/bulletins/${id}`, Bulletin),

    /** Drafts, then published editions. */
    listStaffBulletins: (parishId: string, searchParams: PageQuery = {}) =>
      send(path`/v1/parishes/${parishId}/staff-bulletins`, Bulletins, { searchParams }),

    /** For an editor: it has every page, and what is set aside. */
    getStaffBulletin: (parishId: string, id: string) =>
      send(path`/v1/parishes/${parishId}/staff-bulletins/${id}`, Bulletin),

    createBulletin: (parishId: string, json: NewBulletin = {}) =>
      send(path`/v1/parishes/${parishId}/bulletins`, Bulletin, { method: 'post', json }),

    /** Saves a draft, or corrects a published edition. */
    saveBulletin: (id: string, json: BulletinEdit) =>
      send(path`/v1/bulletins/${id}`, Bulletin, { method: 'put', json }),

    /** Now or at a set time. It also emails an edition that is already published. */
    publishBulletin: (id: string, json: Publishing = {}) =>
      send(path`/v1/bulletins/${id}/publish`, Bulletin, { method: 'post', json }),

    /** Makes a published or scheduled edition a plain draft. */
    withdrawBulletin: (id: string) =>
      send(path`/v1/bulletins/${id}/withdraw`, Bulletin, { method: 'post' }),

    deleteDraftBulletin: (id: string) =>
      send(path`/v1/bulletins/${id}`, Done, { method: 'delete' }),
  };
}
