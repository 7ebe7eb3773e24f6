import { Asset } from 'expo-asset';

import type { PackFileName } from '../pack/manifest';

const BUNDLED_ASSETS: Record<PackFileName, number> = {
  'museums.db': require('../../assets/pack/museums.db'),
  'catalogue.db': require('../../assets/pack/catalogue.db'),
  'images.db': require('../../assets/pack/images.db'),
  'recognition.bin': require('../../assets/pack/recognition.bin'),
};
const BUNDLED_MANIFEST: unknown = require('../../assets/pack/manifest.json');

export async function readBundledManifest(): Promise<string> {
  return JSON.stringify(BUNDLED_MANIFEST);
}

/** Android cannot open a bundled asset as a file, so expo-asset extracts it to the cache first. */
export async function getBundledFileUri(packFileName: PackFileName): Promise<string> {
  const { localUri } = await Asset.fromModule(BUNDLED_ASSETS[packFileName]).downloadAsync();
  if (localUri === null) throw new Error(`Bundled pack file "${packFileName}" has no local URI`);
  return localUri;
}
