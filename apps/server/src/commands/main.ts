import { maintenanceLimits } from '../db/time-limits';
import { createProductionContext } from '../production-context';
import { Refusal } from '../refusal';
import { runEntry } from '../run-entry';
import { readSettings } from '../settings';
import type { Command } from './command';
import {
  importContentCommand,
  importLicensedTextCommand,
  licensedTextTemplateCommand,
} from './content';
import { migrateCommand } from './migrate';
import { addPublisherCommand, removePublisherCommand } from './publishers';
import { repeatDeletionsCommand } from './repeat-deletions';

const commands = new Map<string, Command>([
  ['migrate', migrateCommand],
  ['add-publisher', addPublisherCommand],
  ['remove-publisher', removePublisherCommand],
  ['import-content', importContentCommand],
  ['licensed-text-template', licensedTextTemplateCommand],
  ['import-licensed-text', importLicensedTextCommand],
  ['repeat-deletions', repeatDeletionsCommand],
]);

await runEntry(async () => {
  const [name = '', ...values] = process.argv.slice(2);
  const command = commands.get(name);

  if (command?.parameters.length !== values.length) {
    fail(usage());
    return;
  }

  const context = await createProductionContext(readSettings(process.env), maintenanceLimits);
  try {
    // A command may be the first thing that is run on a new database.
    if (command !== migrateCommand) await migrateCommand.run(context);

    console.log(await command.run(context, ...values));
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    fail(error.message);
  } finally {
    await context.close();
  }
});

function usage(): string {
  const entries = [...commands].map(
    ([name, { parameters, summary }]) => `  ${[name, ...parameters].join(' ')}\n      ${summary}`,
  );
  return ['Usage: npm run command -- COMMAND', ...entries].join('\n\n');
}

function fail(message: string): void {
  console.error(message);
  process.exitCode = 1;
}
