import { Asset } from 'expo-asset';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import {
  createWorkletRuntime,
  runOnRuntimeAsync,
  type WorkletRuntime,
} from 'react-native-worklets';

import type { CardSharingService } from '../services/cardSharing';
import { readCardFaces } from './cardFontAssets';
import { encodePictureAsPng } from './cardRaster';

async function readAsset(moduleId: number): Promise<Uint8Array> {
  const asset = await Asset.fromModule(moduleId).downloadAsync();
  if (!asset.localUri) throw new Error(`Font asset "${asset.name}" has no local file`);
  return new File(asset.localUri).bytes();
}

export function createPhoneCardSharing(): CardSharingService {
  const cardDirectory = new Directory(Paths.cache, 'story-cards');
  // A card outlives its screen only when the process was killed.
  if (cardDirectory.exists) cardDirectory.delete();

  let rasterRuntime: WorkletRuntime | undefined;

  return {
    async readFontFiles() {
      return { faces: await readCardFaces(readAsset), fallbacks: [] };
    },

    async writeCardFile(picture, size) {
      // Rasterizing and encoding two megapixels is synchronous, so it gets its own thread.
      rasterRuntime ??= createWorkletRuntime({ name: 'story-cards' });
      const pngBytes = await runOnRuntimeAsync(rasterRuntime, encodePictureAsPng, picture, size);
      const file = new File(cardDirectory, `story-card-${randomUUID()}.png`);
      file.create({ intermediates: true });
      file.write(pngBytes);
      return file.uri;
    },

    shareCardFile: (uri) => shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' }),

    deleteCardFile(uri) {
      const file = new File(uri);
      // The system can purge the cache directory at any time.
      if (file.exists) file.delete();
    },
  };
}
