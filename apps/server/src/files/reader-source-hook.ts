// Only for a reader that runs from its source. tsx would rewrite and map each library that has a
// dynamic import, which for PDF.js takes two seconds and 200 MB at every start.
import { readFileSync } from 'node:fs';
import { registerHooks } from 'node:module';

registerHooks({
  load(url, context, nextLoad) {
    const isLibraryModule = url.includes('/node_modules/') && url.endsWith('.mjs');
    if (!isLibraryModule) return nextLoad(url, context);

    return { format: 'module', source: readFileSync(new URL(url)), shortCircuit: true };
  },
});
