import { readFile, writeFile } from 'node:fs/promises';
import { importContent } from '../features/library/content-folder/import-content';
import { importLicensedText } from '../features/library/readings/import-licensed-text';
import { lectionaryPassages } from '../features/library/readings/lectionary-passages';
import { licensedTextTemplate } from '../features/library/readings/licensed-text-file';
import { Refusal } from '../refusal';
import type { Command } from './command';

export const licensedTextTemplateCommand: Command = {
  parameters: ['NEW_FILE'],
  summary: 'Write a CSV file that lists every passage of the lectionary, to be filled in',

  async run(_context, path) {
    const passages = lectionaryPassages();
    await writeFile(path, licensedTextTemplate(passages), { flag: 'wx' }).catch(refusePath);

    return `Wrote ${passages.length} passages to ${path}.`;
  },
};

export const importLicensedTextCommand: Command = {
  parameters: ['FILE'],
  summary: 'Load licensed lectionary text from a CSV or .xlsx file',

  async run(context, path) {
    const file = { source: await readFile(path).catch(refusePath), parishId: null };
    const { added, updated, unchanged = 0, skipped } = await importLicensedText(context, file);

    return [
      `${added} added, ${updated} updated, ${unchanged} unchanged, ${skipped.length} skipped.`,
      ...skipped.map(({ row, reason }) => `Row ${row}: ${reason}.`),
    ].join('\n');
  },
};

function refusePath(error: unknown): never {
  throw new Refusal('bad_input', String(error));
}

export const importContentCommand: Command = {
  parameters: ['FOLDER'],
  summary: 'Load the Bibles and pictures of a content folder',

  async run(context, folder) {
    const report = await importContent(context, folder);
    return report.join('\n');
  },
};
