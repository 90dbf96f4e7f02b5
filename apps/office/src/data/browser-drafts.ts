import type { DraftStorage } from '@parish/editing';
import type { z } from 'zod';

// A tab's own copy comes first, so that two tabs keep their own work. The other outlives the tab.
const storages = [sessionStorage, localStorage];

/** For unsaved work that is kept when the user leaves its page. */
export function browserDraft<Draft>(key: string, schema: z.ZodType<Draft>): DraftStorage<Draft> {
  return {
    read() {
      const kept = storages.map((storage) => storage.getItem(key)).find(Boolean);

      return kept ? schema.safeParse(JSON.parse(kept)).data : undefined;
    },
    write: (draft) => storages.forEach((storage) => storage.setItem(key, JSON.stringify(draft))),
    remove: () => storages.forEach((storage) => storage.removeItem(key)),
  };
}
