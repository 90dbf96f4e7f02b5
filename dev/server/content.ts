import { existsSync } from 'node:fs';
import type { Context } from '@parish/server/context';
import { importContent } from '@parish/server/features/content/import-content';
import { Refusal } from '@parish/server/refusal';
import { SettingsError } from '@parish/server/settings';
import { loadStarterBible } from './starter-bible';

const defaultFolder = 'content';

export async function loadContent(context: Context, folder: string | undefined): Promise<void> {
  if (folder === undefined && !existsSync(defaultFolder)) {
    await loadStarterBible(context.db);
    console.log(
      'For all 73 books of the Bible, and Spanish, set CONTENT_DIR: see docs/scripture.md',
    );
    return;
  }

  try {
    const report = await importContent(context, folder ?? defaultFolder);
    console.log(report.join('\n'));
  } catch (cause) {
    if (!(cause instanceof Refusal)) throw cause;

    throw new SettingsError(`CONTENT_DIR: ${cause.message}`, { cause });
  }
}
