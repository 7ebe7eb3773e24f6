import { parseArgs } from 'node:util';

import { openNodePack } from '../runtime/openNodePack';
import { identifyFile } from './identifyFile';

const USAGE = 'Usage: npm run --silent photo:identify -- --pack-dir DIR PHOTO...';

async function main(): Promise<void> {
  const { values, positionals: files } = parseArgs({
    allowPositionals: true,
    options: { 'pack-dir': { type: 'string' }, help: { type: 'boolean' } },
  });
  if (values.help) return console.log(USAGE);
  const packDirectory = values['pack-dir'];
  if (!packDirectory) throw new Error(`--pack-dir is required\n${USAGE}`);
  if (files.length === 0) throw new Error(`At least one PHOTO is required\n${USAGE}`);

  const pack = await openNodePack(packDirectory).catch((error: Error) => {
    throw new Error(`--pack-dir "${packDirectory}" holds no usable pack: ${error.message}`);
  });
  for (const file of files) {
    const result = await identifyFile(pack, file);
    console.log(JSON.stringify(result));
    if ('error' in result) process.exitCode = 1;
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
