import { encodePictureAsPng } from '../../src/adapters/cardRaster';
import type { CardSharingService } from '../../src/services/cardSharing';
import { readNodeCardFonts } from '../../tools/runtime/nodeCardFonts';

export interface FakeCardSharing extends CardSharingService {
  /** The temporary PNG files that exist now, by URI. */
  files: Map<string, Uint8Array>;
  /** What the share sheet has received, oldest first. */
  sharedFiles: { uri: string; bytes: Uint8Array }[];
}

/** Renders real PNGs in Node and keeps them in memory. */
export function createFakeCardSharing(): FakeCardSharing {
  const files: FakeCardSharing['files'] = new Map();
  const sharedFiles: FakeCardSharing['sharedFiles'] = [];
  let fileCount = 0;

  return {
    files,
    sharedFiles,

    readFontFiles: async () => readNodeCardFonts(),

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
