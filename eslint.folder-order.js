import { readdirSync } from 'node:fs';
import { join } from 'node:path';

/**
 * Zones for `import-x/no-restricted-paths` that rule out cycles between folders.
 *
 * `orders` maps a path within `app` to all of its subfolders, in order. Each may import only those
 * listed before it.
 */
export function folderOrderZones(app, orders) {
  return Object.entries(orders).flatMap(([path, folders]) => {
    const parent = `${app}/${path}`;
    const list = `'${path}' in the folder-order file of ${app}`;

    const existing = readdirSync(join(import.meta.dirname, parent), { withFileTypes: true })
      .filter((entry) => entry.isDirectory())
      .map((entry) => entry.name);

    const unlisted = existing.find((folder) => !folders.includes(folder));
    if (unlisted) throw new Error(`Add the folder '${unlisted}' to ${list}.`);

    const missing = folders.find((folder) => !existing.includes(folder));
    if (missing) throw new Error(`There is no folder '${missing}'. Remove it from ${list}.`);

    return folders.slice(0, -1).map((folder, index) => ({
      target: `${parent}/${folder}`,
      from: folders.slice(index + 1).map((later) => `${parent}/${later}`),
      message: `'${folder}' may import only the folders before it under ${list}.`,
    }));
  });
}
