import { importContent } from '../features/library/content-folder/import-content';
import type { Command } from './command';

export const importContentCommand: Command = {
  parameters: ['FOLDER'],
  summary: 'Load the Bibles and pictures of a content folder',

  async run(context, folder) {
    const report = await importContent(context, folder);
    return report.join('\n');
  },
};
