import { writeFile } from 'node:fs/promises';
import { connectDatabase } from '@parish/server/db/database';
import { migrate } from '@parish/server/db/migrate';
import { createLog } from '@parish/server/log';
import { runEntry } from '@parish/server/run-entry';
import { generate, PostgresDialect } from 'kysely-codegen';
import { format, resolveConfig } from 'prettier';
import { createScratchDatabase, dropScratchDatabase } from './databases';

const filepath = 'apps/server/src/db/tables.ts';

await runEntry(async () => {
  const url = await createScratchDatabase('types');
  const db = await connectDatabase(url, createLog('error', process.stderr));

  try {
    await migrate(db);

    const source = await generate({
      db,
      dialect: new PostgresDialect({ dateParser: 'string' }),
      camelCase: true,
      typeMapping: { timestamp: 'string' },
      outFile: null,
    });

    const style = await resolveConfig(filepath);
    await writeFile(filepath, await format(source, { ...style, filepath }));
    console.log(`Wrote ${filepath}`);
  } finally {
    await db.destroy();
    await dropScratchDatabase(url);
  }
});
