import { readFileSync } from 'node:fs';

import type { CardFontFiles } from '../../src/services/cardSharing';

function readFont(packagePath: string): Uint8Array {
  return Uint8Array.from(readFileSync(`node_modules/@expo-google-fonts/${packagePath}`));
}

/** CanvasKit cannot use system fonts, so Arabic and Japanese come from packages too. */
export function readNodeCardFonts(): CardFontFiles {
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
}
