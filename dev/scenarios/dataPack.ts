import { CHUNK_BYTE_COUNT, type PackManifest } from '../../src/pack/manifest';
import { getStoredFileName } from '../../src/pack/installation';
import { packStateSetting } from '../../src/store/packState';
import { BOUQUET_ID, MET_ID, seedScan } from '../sampleData';
import type { Scenario, ScenarioContext, ScenarioStart } from '../scenario';

const DATA_PACK_START: ScenarioStart = { routes: [{ name: 'Settings' }, { name: 'DataPack' }] };

/**
 * Serves the installed pack as a newer one. museums.db gets another name, so it is downloaded.
 * `beforeChunk` runs before each range request, and can delay or fail it.
 */
function publishUpdate(
  { services, pack: { manifest } }: ScenarioContext,
  fields: Partial<PackManifest> = {},
  beforeChunk: (chunkIndex: number) => Promise<void> = async () => {},
): void {
  const { storage } = services.pack;
  const sha256 = 'f'.repeat(64);
  const update: PackManifest = {
    ...manifest,
    version: sha256,
    builtAt: manifest.builtAt + 1,
    files: { ...manifest.files, 'museums.db': { ...manifest.files['museums.db'], sha256 } },
    ...fields,
  };
  services.pack.server = {
    fetchManifest: async () => JSON.stringify(update),
    async fetchRange(packFileName, offset, byteCount) {
      await beforeChunk(offset / CHUNK_BYTE_COUNT);
      return storage.readRange(getStoredFileName(manifest, packFileName), offset, byteCount);
    },
  };
}

function delay(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

function openDataPack(setUp: (context: ScenarioContext) => void): Scenario {
  return async (context) => {
    setUp(context);
    return DATA_PACK_START;
  };
}

export const scenarios = {
  'pack-current': openDataPack((context) => publishUpdate(context, context.pack.manifest)),
  'pack-updated': openDataPack((context) => publishUpdate(context)),
  'pack-slow': openDataPack((context) => publishUpdate(context, {}, () => delay(700))),
  'pack-downloading': openDataPack((context) =>
    publishUpdate(context, {}, async (chunkIndex) => {
      if (chunkIndex === 3) await new Promise(() => {});
    }),
  ),
  'pack-failed': openDataPack((context) => {
    let hasFailed = false;
    publishUpdate(context, {}, async (chunkIndex) => {
      if (chunkIndex < 2 || hasFailed) return;
      hasFailed = true;
      throw new Error('Simulated connection reset');
    });
  }),
  'pack-refused': openDataPack((context) => publishUpdate(context, { modelVersion: 'next' })),
  'pack-cellular': openDataPack((context) => {
    publishUpdate(context);
    context.services.network.setStatus({ isConnected: true, isWifi: false });
  }),
  'pack-offline': openDataPack(({ services }) => services.network.setConnected(false)),

  /** Two photos that the previous pack did not recognise. The real matcher runs at launch. */
  'pack-rematch': async (context) => {
    for (const recordId of [BOUQUET_ID, 'met-437853']) {
      await seedScan(context, recordId, MET_ID, { outcome: 'none' });
    }
    await seedScan(context, 'met-436545');
    await context.store.updateSetting(packStateSetting, { matchedIndexSha256: '0'.repeat(64) });
    return { tab: 'Collection' };
  },
} satisfies Record<string, Scenario>;
