import { createPackVariant, RENAME_MET_SQL, sampleManifest } from '../support/packVariants';
import { createDirectoryPackServer, createTestPackService } from '../support/testPackService';
import { getStoredFileName, prepareInstalledPack } from '../../src/pack/installation';
import { CHUNK_BYTE_COUNT, type PackManifest } from '../../src/pack/manifest';
import { openPack } from '../../src/pack/openPack';
import { getRecord } from '../../src/pack/records';
import { updatePack } from '../../src/pack/updatePack';
import { MODEL_VERSION } from '../../src/recognition/modelVersion';
import type { RecognitionRuntime } from '../../src/recognition/runtime';
import type { PackService } from '../../src/services/pack';

const OLD_ID = 'wd-Q160236';
const NEW_ID = 'met-new';
const OPTIONS = { modelVersion: MODEL_VERSION, canDownload: () => true };
const updateDirectory = createPackVariant(RENAME_MET_SQL);

/** Opens the pack as a launch does, and returns an id that tells the two packs apart. */
async function launchAndGetMetId(service: PackService): Promise<string | undefined> {
  const pack = await openPack(service, {} as RecognitionRuntime);
  return (await getRecord(pack.database, 'met-436525'))?.museumId;
}

async function createInstalledService(serverDirectory = updateDirectory): Promise<PackService> {
  const service = {
    ...createTestPackService(),
    server: createDirectoryPackServer(serverDirectory),
  };
  await prepareInstalledPack(service, MODEL_VERSION);
  return service;
}

/** Fails the `stepNumber`th storage or server call and all later ones, and tears a failed write. */
function killAtStep(service: PackService, stepNumber: number): PackService {
  let callCount = 0;
  const wrap = <Target extends object>(target: Target): Target =>
    new Proxy(target, {
      get:
        (_, name) =>
        async (...args: unknown[]) => {
          if (++callCount < stepNumber) return Reflect.apply(target[name as never], target, args);
          if (callCount === stepNumber && name === 'writeRange') {
            const [fileName, offset, bytes] = args as [string, number, Uint8Array];
            await service.storage.writeRange(fileName, offset, bytes.subarray(0, bytes.length / 2));
          }
          throw new Error(`Killed at step ${stepNumber}`);
        },
    });
  return { ...service, storage: wrap(service.storage), server: wrap(service.server) };
}

function editManifest(
  service: PackService,
  edit: (manifest: PackManifest) => unknown,
): PackService {
  const fetchManifest = async () =>
    JSON.stringify(edit(JSON.parse(await service.server.fetchManifest())));
  return { ...service, server: { ...service.server, fetchManifest } };
}

async function isRejected(promise: Promise<unknown>): Promise<boolean> {
  return (await Promise.allSettled([promise]))[0].status === 'rejected';
}

describe('updatePack', () => {
  it('installs a newer pack', async () => {
    const service = await createInstalledService();
    await updatePack(service, OPTIONS);
    expect(await launchAndGetMetId(service)).toBe(NEW_ID);
  });

  it('downloads only the files that changed', async () => {
    const service = await createInstalledService();
    const fetchRange = jest.spyOn(service.server, 'fetchRange');
    await updatePack(service, OPTIONS);
    const fileNames = new Set(fetchRange.mock.calls.map(([fileName]) => fileName));
    expect([...fileNames]).toEqual(['museums.db', 'catalogue.db']);
  });

  it('resumes at the first chunk that it does not have', async () => {
    const service = await createInstalledService();
    const canDownload = jest
      .fn(() => false)
      .mockReturnValueOnce(true)
      .mockReturnValueOnce(true);
    await expect(updatePack(service, { ...OPTIONS, canDownload })).rejects.toMatchObject({
      reason: 'download-stopped',
    });
    await launchAndGetMetId(service);
    const fetchRange = jest.spyOn(service.server, 'fetchRange');
    await updatePack(service, OPTIONS);
    expect(fetchRange.mock.calls[0]).toEqual(['museums.db', 1048576, 524288]);
  });

  it('hashes at most one chunk in a call', async () => {
    const service = await createInstalledService();
    const computeSha256 = jest.spyOn(service, 'computeSha256');
    await updatePack(service, OPTIONS);
    const byteCounts = computeSha256.mock.calls.map(([bytes]) => bytes.length);
    expect(Math.max(...byteCounts)).toBe(CHUNK_BYTE_COUNT);
  });

  it('downloads each chunk once when two updates overlap', async () => {
    const service = await createInstalledService();
    const fetchRange = jest.spyOn(service.server, 'fetchRange');
    await Promise.all([updatePack(service, OPTIONS), updatePack(service, OPTIONS)]);
    expect(new Set(fetchRange.mock.calls.map(String)).size).toBe(fetchRange.mock.calls.length);
  });

  it('ignores an older pack', async () => {
    const service = await createInstalledService(createPackVariant(RENAME_MET_SQL, { builtAt: 1 }));
    await updatePack(service, OPTIONS);
    expect(await launchAndGetMetId(service)).toBe(OLD_ID);
  });

  it('keeps the old pack when killed at any step, and a retry succeeds', async () => {
    let stepNumber = 1;
    for (; ; stepNumber++) {
      const service = await createInstalledService();
      if (!(await isRejected(updatePack(killAtStep(service, stepNumber), OPTIONS)))) break;
      expect([stepNumber, await launchAndGetMetId(service)]).toEqual([stepNumber, OLD_ID]);
      await updatePack(service, OPTIONS);
      expect([stepNumber, await launchAndGetMetId(service)]).toEqual([stepNumber, NEW_ID]);
    }
    expect(stepNumber).toBeGreaterThan(40);
  });

  it('detects a write that stored other bytes', async () => {
    const service = await createInstalledService();
    const { writeRange } = service.storage;
    service.storage.writeRange = (fileName, offset, bytes) =>
      writeRange(fileName, offset, offset > 0 ? new Uint8Array(bytes.length) : bytes);
    await expect(updatePack(service, OPTIONS)).rejects.toMatchObject({ reason: 'corrupt-file' });
  });

  it('refuses a pack whose hashes match but whose tables are missing', async () => {
    const directory = createPackVariant({ 'images.db': 'DROP TABLE record_images' });
    const service = await createInstalledService(directory);
    await expect(updatePack(service, OPTIONS)).rejects.toMatchObject({ reason: 'corrupt-file' });
  });

  it('refuses to replace a full pack with a sample', async () => {
    const bundledDirectory = createPackVariant({}, { isSample: false, builtAt: 1 });
    const server = createDirectoryPackServer(updateDirectory);
    const service = { ...createTestPackService(bundledDirectory), server };
    await expect(updatePack(service, OPTIONS)).rejects.toThrow('isSample');
  });

  it.each<[string, string, (manifest: PackManifest) => unknown]>([
    ['another format', 'format-mismatch', () => ({ formatVersion: 2 })],
    ['another model', 'model-mismatch', (manifest) => ({ ...manifest, modelVersion: 'next' })],
    ['no manifest fields', 'invalid-manifest', () => '<html>'],
    [
      'a file name that leaves the directory',
      'invalid-manifest',
      ({ files, ...rest }) => ({ ...rest, files: { ...files, '../user.db': files['images.db'] } }),
    ],
    [
      'a hash that leaves the directory',
      'invalid-manifest',
      ({ files, ...rest }) => ({
        ...rest,
        files: { ...files, 'images.db': { ...files['images.db'], sha256: '../photos/1' } },
      }),
    ],
  ])('refuses %s as %s and writes nothing', async (_, reason, edit) => {
    const service = await createInstalledService();
    const writeRange = jest.spyOn(service.storage, 'writeRange');
    await expect(updatePack(editManifest(service, edit), OPTIONS)).rejects.toMatchObject({
      reason,
    });
    expect(writeRange).not.toHaveBeenCalled();
  });
});

describe('openPack', () => {
  it('completes a first installation that was killed at any step', async () => {
    let stepNumber = 1;
    for (; ; stepNumber++) {
      const service = createTestPackService();
      const installation = prepareInstalledPack(killAtStep(service, stepNumber), MODEL_VERSION);
      if (!(await isRejected(installation))) break;
      expect(await launchAndGetMetId(service)).toBe(OLD_ID);
    }
    expect(stepNumber).toBeGreaterThan(20);
  });

  it('deletes the files of a replaced pack', async () => {
    const service = await createInstalledService();
    await updatePack(service, OPTIONS);
    await launchAndGetMetId(service);
    expect(await service.storage.listFileNames()).toHaveLength(5);
  });

  it('replaces a downloaded pack with the bundled one after a model change', async () => {
    const service = await createInstalledService();
    await updatePack(service, OPTIONS);
    const bundled = createTestPackService(createPackVariant({}, { modelVersion: 'b', builtAt: 1 }));
    const updatedApp = { ...service, readBundledManifest: bundled.readBundledManifest };
    expect(await prepareInstalledPack(updatedApp, 'b')).toMatchObject({
      modelVersion: 'b',
      files: sampleManifest.files,
    });
  });

  it('keeps the installed pack when a newer bundled one does not fit on the disk', async () => {
    const service = await createInstalledService();
    service.readBundledManifest = service.server.fetchManifest;
    jest.spyOn(service.storage, 'copyBundledFile').mockRejectedValue(new Error('ENOSPC'));
    expect(await launchAndGetMetId(service)).toBe(OLD_ID);
  });

  it('reinstalls the bundled pack when an installed file is damaged', async () => {
    const service = await createInstalledService();
    const fileName = getStoredFileName(sampleManifest, 'catalogue.db');
    await service.storage.writeRange(fileName, 0, new Uint8Array(4096));
    expect(await launchAndGetMetId(service)).toBe(OLD_ID);
  });
});
