import { parseArgs } from 'node:util';

import { Presets, SingleBar } from 'cli-progress';

import { getPackByteCount } from '../../src/pack/manifest';
import { ExportError } from '../exports/readExports';
import { buildPack } from './buildPack';

const USAGE = 'Usage: npm run pack:build -- --exports-dir DIR --output-dir DIR [--cache-dir DIR]';

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      'exports-dir': { type: 'string' },
      'output-dir': { type: 'string' },
      'cache-dir': { type: 'string' },
      help: { type: 'boolean' },
    },
  });
  if (values.help) return console.log(USAGE);
  const { 'exports-dir': exportsDirectory, 'output-dir': outputDirectory } = values;
  if (!exportsDirectory || !outputDirectory) {
    throw new Error(`--${exportsDirectory ? 'output-dir' : 'exports-dir'} is required\n${USAGE}`);
  }

  const progressBar = new SingleBar(
    { format: 'Images {bar} {value}/{total}', noTTYOutput: true, notTTYSchedule: 10_000 },
    Presets.shades_classic,
  );
  const { manifest, wasUpToDate, warnings } = await buildPack({
    exportsDirectory,
    outputDirectory,
    cacheDirectory: values['cache-dir'],
    onProgress(completedCount, totalCount) {
      if (completedCount === 1) progressBar.start(totalCount, 0);
      progressBar.update(completedCount);
      if (completedCount === totalCount) progressBar.stop();
    },
  }).finally(() => progressBar.stop());

  for (const warning of warnings) console.warn(`Warning: ${warning}`);
  console.log(
    `${wasUpToDate ? 'Up to date' : 'Built'}: ${outputDirectory} has ` +
      `${manifest.recordCount} records, ${manifest.museumCount} museums in ` +
      `${manifest.countryCount} countries and ${manifest.checklistCount} checklists ` +
      `(${(getPackByteCount(manifest) / 1e6).toFixed(1)} MB)`,
  );
}

// The default handler skips the `exit` listeners that remove a partial build.
process.once('SIGINT', () => process.exit(130));

main().catch((error: Error) => {
  console.error(error.message);
  if (error instanceof ExportError) {
    console.error(`Problems: ${error.problems.length}. The output directory's pack is unchanged.`);
  }
  process.exitCode = 1;
});
