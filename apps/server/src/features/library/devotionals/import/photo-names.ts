import type { Artwork } from '@parish/contract';
import { bareWords } from '../../../../files/columns';

export type PhotoNames = ReturnType<typeof photoNames>;

/** A sheet names a photograph by its title or, where several share that, by its id. */
export function photoNames(photos: Artwork[]) {
  const byId = new Map(photos.map((photo) => [photo.id, photo]));
  const byTitle = Map.groupBy(photos, ({ title }) => bareWords(title));

  function photosNamed(name: string): Artwork[] {
    const photo = byId.get(name);

    return photo ? [photo] : (byTitle.get(bareWords(name)) ?? []);
  }

  function nameOf(id: string): string | undefined {
    const title = byId.get(id)?.title;

    return title && photosNamed(title).length > 1 ? id : title;
  }

  return { photosNamed, nameOf };
}
