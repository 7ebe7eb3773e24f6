import { readFileSync } from 'node:fs';

import { encodePictureAsPng } from '../../src/adapters/cardRaster';
import type { CardSharingService } from '../../src/services/cardSharing';

export interface FakeCardSharing extends CardSharingService {
  /** The temporary PNG files that exist now, by URI. */
  files: Map<string, Uint8Array>;
  /** What the share sheet has received, oldest first. */
  sharedFiles: { uri: string; bytes: Uint8Array }[];
}

function readFont(packagePath: string): Uint8Array {
  return Uint8Array.from(readFileSync(`node_modules/@expo-google-fonts/${packagePath}`));
}

/** Renders real PNGs in Node and keeps them in memory. */
export function createFakeCardSharing(): FakeCardSharing {
  const files: FakeCardSharing['files'] = new Map();
  const sharedFiles: FakeCardSharing['sharedFiles'] = [];
  let fileCount = 0;

  return {
    files,
    sharedFiles,

    async readFontFiles() {
      return {
        faces: {
          title: readFont('newsreader/500Medium_Italic/Newsreader_500Medium_Italic.ttf'),
          heading: readFont('newsreader/500Medium/Newsreader_500Medium.ttf'),
          body: readFont('inter/400Regular/Inter_400Regular.ttf'),
          strong: readFont('inter/600SemiBold/Inter_600SemiBold.ttf'),
        },
        fallbacks: [
          readFont('noto-naskh-arabic/500Medium/NotoNaskhArabic_500Medium.ttf'),
          readFont('biz-udpgothic/400Regular/BIZUDPGothic_400Regular.ttf'),
        ],
      };
    },

    async writeCardFile(picture, size) {
      fileCount += 1;
      const uri = `file:///story-cards/${fileCount}.png`;
      files.set(uri, encodePictureAsPng(picture, size));
      return uri;
    },

    async shareCardFile(uri) {
      const bytes = files.get(uri);
      if (!bytes) throw new Error(`Card file "${uri}" does not exist`);
      sharedFiles.push({ uri, bytes });
    },

    deleteCardFile(uri) {
      files.delete(uri);
    },
  };
}
