import type { DevotionalEdit, DevotionalWording, NewPrayer } from '@parish/contract';
import type { Context } from '@parish/server/context';
import {
  deleteDevotional,
  saveDevotional,
} from '@parish/server/features/library/devotionals/written-devotionals';
import { addPrayer } from '@parish/server/features/library/prayers/edit-prayers';

type DevotionalFields = Partial<DevotionalWording & Pick<DevotionalEdit, 'es' | 'photoId'>>;

/** The server keeps the public replies in memory, so give these before they are first read. */
export function prayerBuilders(context: Context) {
  return {
    prayer: (fields: Partial<NewPrayer> = {}) =>
      addPrayer(context, {
        language: 'en',
        title: 'For Our Parish',
        text: 'Bless this parish, Lord. Amen.',
        artworkId: null,
        ...fields,
      }),

    /** Takes the place of any that the date has. */
    devotional: async (
      date: string,
      { es = null, photoId = null, ...wording }: DevotionalFields = {},
    ) => {
      const en = {
        theme: 'Be Still',
        scripture: 'Be still, and know that I am God.',
        citation: 'Ps 46:11',
        reflection: 'Give God one quiet minute today.',
        ...wording,
      };

      await deleteDevotional(context, date);
      return saveDevotional(context, date, { en, es, photoId, version: 0 });
    },
  };
}
