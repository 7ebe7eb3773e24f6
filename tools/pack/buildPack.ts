import { copyFileSync, mkdirSync, mkdtempSync, realpathSync, rmSync } from 'node:fs';
import path from 'node:path';

import { PACK_FILE_NAMES, PACK_FORMAT_VERSION, type PackManifest } from '../../src/pack/manifest';
import { MODEL_VERSION } from '../../src/recognition/modelVersion';
import { readExports } from '../exports/readExports';
import { hashJson, hashSources, REPOSITORY_DIRECTORY } from './hashes';
import {
  type BuildKeys,
  type BuiltManifest,
  describePackFiles,
  publishPack,
  readIntactManifest,
} from './packDirectory';
import { type Catalogue, prepareCatalogue } from './prepareCatalogue';
import { listRecordImages, type RecordImage } from './recordImages';
import { createWorkerPool } from './workerPool';
import { cacheImages, writeRecordFiles } from './writeRecordFiles';

const SAMPLE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'data/sample');
const DEFAULT_CACHE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'data/cache/pack');
const BUILDER_SOURCE_PATHS = ['tools/pack', 'src/domain', 'src/pack/map', 'src/pack/searchText.ts'];

interface BuildOptions {
  exportsDirectory: string;
  outputDirectory: string;
  cacheDirectory?: string;
  onProgress?(completedImageCount: number, totalImageCount: number): void;
}

interface BuildResult {
  manifest: PackManifest;
  wasUpToDate: boolean;
  warnings: string[];
}

function getBuildKeys(catalogue: Catalogue, images: RecordImage[]): BuildKeys {
  const builderHash = hashSources(BUILDER_SOURCE_PATHS);
  const { museums, museumAliases, records, checklists, sales } = catalogue;
  // The last two path segments are the hashes of the recognition code and of the image.
  const imageKeys = images.map(({ featuresPath }) => featuresPath.split(path.sep).slice(-2));
  return {
    museums: hashJson([builderHash, museums, museumAliases]),
    records: hashJson([builderHash, records, checklists, sales, imageKeys]),
  };
}

function createManifest(
  directory: string,
  catalogue: Catalogue,
  isSample: boolean,
  previous: PackManifest | null,
): PackManifest {
  const files = describePackFiles(directory);
  const version = hashJson([MODEL_VERSION, isSample, files]);
  return {
    formatVersion: PACK_FORMAT_VERSION,
    modelVersion: MODEL_VERSION,
    version,
    builtAt: previous?.version === version ? previous.builtAt : Date.now(),
    isSample,
    recordCount: catalogue.records.length,
    museumCount: catalogue.museums.length,
    countryCount: new Set(catalogue.museums.flatMap((museum) => museum.countryCode ?? [])).size,
    checklistCount: catalogue.checklists.size,
    files,
  };
}

/** Throws `ExportError` for invalid exports. A failed build does not modify an existing pack. */
export async function buildPack(options: BuildOptions): Promise<BuildResult> {
  const { exportsDirectory, outputDirectory, cacheDirectory = DEFAULT_CACHE_DIRECTORY } = options;
  const catalogue = prepareCatalogue(readExports(exportsDirectory));
  const { warnings } = catalogue;
  const images = listRecordImages(catalogue, exportsDirectory, cacheDirectory);
  const isSample = realpathSync(exportsDirectory) === realpathSync(SAMPLE_DIRECTORY);

  const buildKeys = getBuildKeys(catalogue, images);
  const previous = readIntactManifest(outputDirectory);
  const hasSameMuseums = previous?.buildKeys?.museums === buildKeys.museums;
  const hasSameRecords = previous?.buildKeys?.records === buildKeys.records;
  if (previous?.isSample === isSample && hasSameMuseums && hasSameRecords) {
    return { manifest: previous, wasUpToDate: true, warnings };
  }

  mkdirSync(outputDirectory, { recursive: true });
  const stagingDirectory = mkdtempSync(path.join(outputDirectory, '.staging-'));
  const removeStaging = (): void => rmSync(stagingDirectory, { recursive: true, force: true });
  // An interrupted command exits without running the `finally` block.
  process.once('exit', removeStaging);
  const workers = createWorkerPool();
  const reuseFile = (name: string): void =>
    copyFileSync(path.join(outputDirectory, name), path.join(stagingDirectory, name));

  async function stageMuseums(): Promise<void> {
    if (hasSameMuseums) return reuseFile('museums.db');
    const filePath = path.join(stagingDirectory, 'museums.db');
    await workers.run('writeMuseumsDatabase', filePath, catalogue.museums, catalogue.museumAliases);
  }

  async function stageRecords(): Promise<void> {
    if (hasSameRecords) {
      return PACK_FILE_NAMES.filter((name) => name !== 'museums.db').forEach(reuseFile);
    }
    await cacheImages(workers, images, options.onProgress ?? (() => {}));
    await writeRecordFiles(stagingDirectory, catalogue, images);
  }

  try {
    await Promise.all([stageMuseums(), stageRecords()]);
    const manifest: BuiltManifest = {
      ...createManifest(stagingDirectory, catalogue, isSample, previous),
      buildKeys,
    };
    publishPack(stagingDirectory, outputDirectory, manifest);
    return { manifest, wasUpToDate: false, warnings };
  } finally {
    await workers.close();
    process.off('exit', removeStaging);
    removeStaging();
  }
}
