import {buildSync} from 'esbuild';
import {rmSync} from 'node:fs';

const outputDirectory = process.argv[2] ?? 'dist';

rmSync(outputDirectory, {recursive: true, force: true});
buildSync({
  entryPoints: {
    main: 'server/main.ts',
    highsWorker: 'server/modules/staffing/solver/highsWorker.mjs',
    workbookWorker: 'server/modules/staffing/import/workbookWorker.mjs',
  },
  outdir: outputDirectory,
  outExtension: {'.js': '.mjs'},
  bundle: true,
  splitting: true,
  packages: 'external',
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
});
