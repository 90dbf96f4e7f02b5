// `npm run content:download`. It stands apart from the other commands, which need a database.
import { parseArgs } from 'node:util';
import manifest from '../../package.json' with { type: 'json' };
import { downloadContent } from '../features/library/content-folder/download-content';

const { values } = parseArgs({
  options: {
    folder: { type: 'string', default: 'content' },
    contact: { type: 'string', default: 'run by hand' },
  },
});

const missing = await downloadContent({
  folder: values.folder,
  ebibleUrl: 'https://ebible.org',
  commonsUrl: 'https://commons.wikimedia.org',
  userAgent: `parish-content-download/${manifest.version} (${values.contact})`,
  report: console.log,
});

if (missing.length === 0) {
  console.log(`${values.folder} is complete. docs/publisher/content.md says how it is loaded.`);
} else {
  console.error(`${missing.length} could not be fetched. Run this again to try only those.`);
  process.exitCode = 1;
}
