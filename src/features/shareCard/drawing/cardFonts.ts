import { Skia, type SkTypefaceFontProvider } from '@shopify/react-native-skia';

import { toExactBuffer } from '../../../recognition/arrayBuffers';
import type { CardFontFiles } from '../../../services/cardSharing';

export interface CardFonts {
  /** Each `CardFace` is registered as a family of that name. */
  provider: SkTypefaceFontProvider;
  /** Tried in order for a character that a face lacks, before the system's fonts. */
  fallbackFamilies: string[];
}

export function createCardFonts({ faces, fallbacks }: CardFontFiles): CardFonts {
  const provider = Skia.TypefaceFontProvider.Make();
  const fallbackEntries = fallbacks.map((bytes, index) => [`fallback${index}`, bytes] as const);
  for (const [family, bytes] of [...Object.entries(faces), ...fallbackEntries]) {
    const data = Skia.Data.fromBytes(new Uint8Array(toExactBuffer(bytes)));
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(data);
    if (!typeface) throw new Error(`Font "${family}" (${bytes.length} bytes) is not a font file`);
    provider.registerFont(typeface, family);
  }
  return { provider, fallbackFamilies: ['body', ...fallbackEntries.map(([family]) => family)] };
}
