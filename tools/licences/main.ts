// Writes the licence texts of the app's direct dependencies for the Licences screen.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'src/features/settings/packageLicences.json');

const SERVER_PACKAGE_NAMES = [
  '@anthropic-ai/sdk',
  '@hono/node-server',
  'hono',
  'range-parser',
  'rate-limiter-flexible',
  'tsx',
];

interface PackageManifest {
  license: string;
  dependencies: Record<string, string>;
}

interface LicenceGroup {
  name: string;
  licence: string;
  packageNames: string[];
  text: string;
}

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8')) as PackageManifest;
}

/** Joins hard-wrapped lines, so that paragraphs reflow on a phone. */
function readLicenceText(directory: string): string {
  const fileNames = readdirSync(directory).filter((name) => /^licen[cs]e/i.test(name));
  return fileNames
    .flatMap((name) => readFileSync(path.join(directory, name), 'utf8').split(/\n\s*\n/))
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n')
    .trim();
}

function listLicenceGroups(): LicenceGroup[] {
  const groupsByText = new Map<string, LicenceGroup>();
  for (const name of Object.keys(readManifest(ROOT_DIRECTORY).dependencies)) {
    if (SERVER_PACKAGE_NAMES.includes(name)) continue;
    const directory = path.join(ROOT_DIRECTORY, 'node_modules', name);
    const licence = readManifest(directory).license;
    const text = readLicenceText(directory) || `${licence}\nhttps://www.npmjs.com/package/${name}`;
    const group = groupsByText.get(text) ?? { name, licence, packageNames: [], text };
    group.packageNames.push(name);
    groupsByText.set(text, group);
  }
  return [...groupsByText.values()];
}

const groups = listLicenceGroups();
writeFileSync(OUTPUT_PATH, `${JSON.stringify(groups, null, 2)}\n`);
console.log(`Wrote ${groups.length} licences to ${path.relative(ROOT_DIRECTORY, OUTPUT_PATH)}`);
