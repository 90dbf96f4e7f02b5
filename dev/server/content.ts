import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Context } from '@parish/server/context';
import { importContent } from '@parish/server/features/library/content-folder/import-content';
import { Refusal } from '@parish/server/refusal';
import { SettingsError } from '@parish/server/settings';
import { loadDrawnCovers } from './covers/drawn-covers';
import { loadStarterBible } from './starter-bible';

/** Loads the content folder, and stands in for the English Bible and the art where it lacks them. */
export async function loadContent(context: Context, chosenFolder: string | undefined) {
  const folder = chosenFolder ?? 'content';

  if (chosenFolder === undefined && !existsSync(folder)) {
    console.log('For paintings, all 73 books of the Bible, and Spanish: npm run content:download');
  } else {
    await importFolder(context, folder);
  }

  if (!existsSync(join(folder, 'bible', 'en'))) await loadStarterBible(context.db);
  if (!existsSync(join(folder, 'art'))) await loadDrawnCovers(context);
}

async function importFolder(context: Context, folder: string): Promise<void> {
  try {
    const report = await importContent(context, folder);
    console.log(report.join('\n'));
  } catch (cause) {
    if (!(cause instanceof Refusal)) throw cause;

    throw new SettingsError(`CONTENT_DIR: ${cause.message}`, { cause });
  }
}
