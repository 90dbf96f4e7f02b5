import { build } from 'esbuild';
import manifest from './package.json';

// Our own packages are TypeScript source, so they are bundled. Node loads the rest itself.
const external = Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@parish/'));

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: {
    main: 'src/main.ts',
    command: 'src/commands/main.ts',
    'reader-main': 'src/reader-main.ts',
    'reader-watchdog': 'src/files/reader-watchdog.ts',
  },
  outdir: 'dist',
  bundle: true,
  // In a single file, every SDK would be loaded at the start, also those of channels that are off.
  splitting: true,
  external,
  platform: 'node',
  format: 'esm',
  sourcemap: true,
  sourcesContent: false,
  logLevel: 'info',
});
