import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Context } from '../../../context';
import { Refusal } from '../../../refusal';
import type { NewArtwork } from '../art/library';
import { storeImage, usualFocalPoint } from '../images/store-image';
import { readManifest } from './read-manifest';
import type { Shelf } from './shelves';

/** Stores a shelf's pictures. Nobody sees them until the artworks that it returns are saved. */
export async function storeShelf(context: Context, contentFolder: string, shelf: Shelf) {
  const folder = join(contentFolder, shelf.name);
  const entries = await withFile(join(folder, 'manifest.csv'), (csv) => readManifest(csv, shelf));

  const artworks: NewArtwork[] = [];
  for (const { file, focalX, focalY, facts } of entries) {
    const stored = await withFile(join(folder, file), (bytes) => storeImage(context, null, bytes));
    const usual = usualFocalPoint(stored);
    const picture = { ...stored, focalX: focalX ?? usual.focalX, focalY: focalY ?? usual.focalY };

    artworks.push({ ...facts, picture });
  }

  return artworks;
}

/** Any refusal names the file. */
async function withFile<Result>(path: string, read: (bytes: Buffer) => Result | Promise<Result>) {
  if (!existsSync(path)) throw new Refusal('bad_input', `${path} is missing.`);

  try {
    return await read(await readFile(path));
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;

    throw new Refusal(error.code, `${path}: ${error.message}`);
  }
}
