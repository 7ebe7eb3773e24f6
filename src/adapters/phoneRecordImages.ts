import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { buildImageRequest } from '../pack/imageRequest';
import type { AppConfig } from '../services/device';

/** Implements `PackService.loadRecordImage`. The system evicts the cache when storage is low. */
export async function loadRecordImage(imageUrl: string, config: AppConfig): Promise<string | null> {
  const request = buildImageRequest(imageUrl, config);
  if (request === null) return null;

  const directory = new Directory(Paths.cache, 'record-images');
  const file = new File(directory, await digestStringAsync(CryptoDigestAlgorithm.SHA256, imageUrl));
  if (file.exists) return file.uri;

  // Android streams into the destination, so an interrupted download must not have the final name.
  const partialFile = new File(directory, `${randomUUID()}.part`);
  try {
    directory.create({ idempotent: true });
    await File.downloadFileAsync(request.url, partialFile, { headers: request.headers });
    await partialFile.move(file, { overwrite: true });
    return file.uri;
  } catch {
    if (partialFile.exists) partialFile.delete();
    return null;
  }
}
