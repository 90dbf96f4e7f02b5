import { readFile, writeFile } from 'node:fs/promises';
import { importLicensedText } from '../features/readings/import-licensed-text';
import { lectionaryPassages } from '../features/readings/lectionary-passages';
import { licensedTextTemplate } from '../features/readings/licensed-text-file';
import { Refusal } from '../refusal';
import type { Command } from './command';

export const licensedTextTemplateCommand: Command = {
  parameters: ['NEW_FILE'],
  summary: 'Write a CSV file that lists every passage of the lectionary, to be filled in',

  async run(_context, path) {
    const passages = lectionaryPassages();
    await writeFile(path, licensedTextTemplate(passages), { flag: 'wx' }).catch(refusePath);

    return `Wrote ${String(passages.length)} passages to ${path}.`;
  },
};

export const importLicensedTextCommand: Command = {
  parameters: ['FILE'],
  summary: 'Load licensed lectionary text from a CSV file',

  async run(context, path) {
    const bytes = await readFile(path).catch(refusePath);
    const { added, updated, skipped } = await importLicensedText(context, bytes);

    return [
      `Added ${String(added)}, updated ${String(updated)}, skipped ${String(skipped.length)}.`,
      ...skipped.map(({ row, reason }) => `Row ${String(row)}: ${reason}.`),
    ].join('\n');
  },
};

function refusePath(error: unknown): never {
  throw new Refusal('bad_input', String(error));
}
