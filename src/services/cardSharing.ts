import type { SkPicture, SkSize } from '@shopify/react-native-skia';

export type CardFace = 'title' | 'heading' | 'body' | 'strong';

export interface CardFontFiles {
  faces: Record<CardFace, Uint8Array>;
  /** Fonts for other scripts, in order of preference. Empty where Skia can use system fonts. */
  fallbacks: Uint8Array[];
}

export interface CardSharingService {
  readFontFiles(): Promise<CardFontFiles>;
  /** Rasterizes `picture` into a temporary PNG file and resolves to its URI. */
  writeCardFile(picture: SkPicture, size: SkSize): Promise<string>;
  /** Resolves when the share sheet closes, whether or not the user chose a destination. */
  shareCardFile(uri: string): Promise<void>;
  deleteCardFile(uri: string): void;
}
