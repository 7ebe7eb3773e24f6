import { setTimeout as sleep } from 'node:timers/promises';

import { SingleBar } from 'cli-progress';

import { formatCoverage } from './coverage';
import { describeError } from './http/errors';
import { parseOptions, USAGE, type ImportOptions } from './options';
import { runImport } from './runImport';
import type { Endpoints, Reporter } from './types';

const ENDPOINTS: Endpoints = {
  met: 'https://collectionapi.metmuseum.org/public/collection',
  aic: 'https://api.artic.edu/api/v1',
  overpass: 'https://overpass-api.de/api/interpreter',
  sparql: 'https://query.wikidata.org/sparql',
  commons: 'https://commons.wikimedia.org/w/api.php',
  getWikipediaUrl: (subdomain) => `https://${subdomain}.wikipedia.org/w/api.php`,
};

const terminalReporter: Reporter = {
  *trackProgress(label, items) {
    if (items.length === 0) return;
    const bar = new SingleBar({
      format: `${label.padEnd(22)} {bar} {value}/{total}, {eta_formatted} left`,
      noTTYOutput: true,
      notTTYSchedule: 60_000,
    });
    bar.start(items.length, 0);
    try {
      for (const item of items) {
        yield item;
        bar.increment();
      }
    } finally {
      bar.stop();
    }
  },
  // The line break ends the progress bar's line.
  logWarning: (message) => console.warn(`\n${message}`),
};

async function importCatalogue(options: ImportOptions): Promise<void> {
  try {
    const catalogue = await runImport(options, {
      endpoints: ENDPOINTS,
      reporter: terminalReporter,
      clock: { getTime: Date.now, sleep },
    });
    console.log(`\nWrote ${options.outputDirectory}\n\n${formatCoverage(catalogue)}`);
  } catch (error) {
    console.error(`\nThe import stopped: ${describeError(error)}\nRun it again to resume.`);
    process.exitCode = 1;
  }
}

function runCommand(args: string[]): void {
  if (args.includes('--help')) return console.log(USAGE);
  try {
    void importCatalogue(parseOptions(args, process.env));
  } catch (error) {
    console.error(`${describeError(error)}\n\n${USAGE}`);
    process.exitCode = 2;
  }
}

runCommand(process.argv.slice(2));
