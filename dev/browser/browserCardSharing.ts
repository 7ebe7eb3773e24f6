import { BIZUDPGothic_400Regular } from '@expo-google-fonts/biz-udpgothic/400Regular';
import { NotoNaskhArabic_500Medium } from '@expo-google-fonts/noto-naskh-arabic/500Medium';
import { Asset } from 'expo-asset';

import { readCardFaces } from '../../src/adapters/cardFontAssets';
import { encodePictureAsPng } from '../../src/adapters/cardRaster';
import type { CardSharingService } from '../../src/services/cardSharing';

const UNIFONT_URI = '/fonts/unifont-latin-400-normal.woff2';

async function readUri(uri: string): Promise<Uint8Array> {
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

function readAsset(moduleId: number): Promise<Uint8Array> {
  return readUri(Asset.fromModule(moduleId).uri);
}

/** A download stands in for the share sheet. */
export function createBrowserCardSharing(): CardSharingService {
  return {
    async readFontFiles() {
      // CanvasKit cannot use system fonts. Unifont is coarse, but covers every other script.
      const fallbackAssets = [NotoNaskhArabic_500Medium, BIZUDPGothic_400Regular];
      return {
        faces: await readCardFaces(readAsset),
        fallbacks: await Promise.all([...fallbackAssets.map(readAsset), readUri(UNIFONT_URI)]),
      };
    },

    async writeCardFile(picture, size) {
      const pngBytes = new Uint8Array(encodePictureAsPng(picture, size));
      return URL.createObjectURL(new Blob([pngBytes], { type: 'image/png' }));
    },

    async shareCardFile(uri) {
      const link = document.createElement('a');
      link.href = uri;
      link.download = 'story-card.png';
      link.click();
    },

    deleteCardFile: (uri) => URL.revokeObjectURL(uri),
  };
}
