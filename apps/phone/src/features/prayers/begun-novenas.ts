import { findNovena } from '@parish/liturgy/novenas';
import { traditionalWording } from '@parish/liturgy/prayers';
import type { Language } from '@parish/liturgy/vocabulary';
import { z } from 'zod';
import { createSavedStore } from '../../data/saved-store';
import type { KeyValueStore } from '../../device/device';

const BegunNovena = z.object({
  /** A novena's, or that of a prayer which is prayed as one. */
  id: z.string(),
  /** As it was when begun. It names a prayer that the publisher added, even once that is removed. */
  title: z.string(),
  startsOn: z.iso.date(),
  prayedOn: z.array(z.iso.date()),
  reminderTime: z.iso.time({ precision: -1 }).nullable(),
});
export type BegunNovena = z.infer<typeof BegunNovena>;

/** They belong to the phone and not to an account, so a guest has them too. */
export function createBegunNovenas(storage: KeyValueStore) {
  const store = createSavedStore(storage, {
    key: 'novenas.v1',
    schema: z.object({ begun: z.array(BegunNovena) }),
    initial: { begun: [] },
  });

  const allBut = (id: string) => store.getState().begun.filter((novena) => novena.id !== id);

  return {
    store,
    save: (novena: BegunNovena) => store.setState({ begun: [...allBut(novena.id), novena] }),
    remove: (id: string) => store.setState({ begun: allBut(id) }),
    clear: () => store.setState({ begun: [] }),
  };
}

export function novenaTitleOf({ id, title }: BegunNovena, language: Language) {
  return findNovena(id)?.[language].title ?? traditionalWording(id, language)?.title ?? title;
}
