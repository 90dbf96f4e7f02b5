import { BulletinCopies, type BulletinCopying } from '@parish/contract/office';
import { path } from '../path';
import type { Send } from '../send';

export function bulletinCopyRequests(send: Send) {
  return {
    /** A parish has one copy of an edition. A repeat brings that up to date. */
    copyBulletin: (id: string, json: BulletinCopying) =>
      send(path`/v1/bulletins/${id}/copies`, BulletinCopies, { method: 'post', json }),
  };
}
