import { Skia, type SkImage } from '@shopify/react-native-skia';

import type { Database } from '../../pack/database';
import { readRecordImage } from '../../pack/records';
import { toExactBuffer } from '../../recognition/arrayBuffers';
import { withDecodedImage } from '../../recognition/imageDecoder';
import { extractDisplayPalette, type PaletteColor } from '../../recognition/palette';
import type { CardSharingService } from '../../services/cardSharing';
import type { AppStore } from '../../store/appStore';
import { readScanPhoto } from '../../store/photos';
import type { CardContent, CardImageSource } from './cardContent';
import type { CardFonts } from './drawing/cardFonts';
import { CARD_SIZE } from './drawing/cardGeometry';
import { recordCardPicture } from './drawing/cardPicture';
import { createWallOptions, type WallColors, type WallIndex } from './drawing/wallColors';

export interface CardSources {
  cardSharing: CardSharingService;
  /** Only the pack's images are used, so that a card makes no network request. */
  database: Database;
  store: AppStore;
  fonts: CardFonts;
}

export interface RenderedCard {
  uri: string;
  wallOptions: readonly WallColors[];
}

async function readPalette(database: Database, recordId: string): Promise<PaletteColor[]> {
  const bytes = await readRecordImage(database, recordId, 'thumbnail');
  if (!bytes) return [];
  return withDecodedImage(Skia, bytes, async (image) => extractDisplayPalette(Skia, image));
}

/** Null for a record that the pack no longer has. */
function readImageBytes(sources: CardSources, image: CardImageSource): Promise<Uint8Array | null> {
  return image.kind === 'photo'
    ? readScanPhoto(sources.store, image)
    : readRecordImage(sources.database, image.recordId, 'large');
}

/** Reads only the header. Skia decodes the pixels on the thread that rasterizes the card. */
function openImage(bytes: Uint8Array): SkImage {
  const data = Skia.Data.fromBytes(new Uint8Array(toExactBuffer(bytes)));
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) throw new Error(`Card image of ${bytes.length} bytes has no known format`);
  return image;
}

/** Writes the card as a temporary PNG file, which the caller deletes. */
export async function renderCard(
  sources: CardSources,
  content: CardContent,
  wallIndex: WallIndex,
): Promise<RenderedCard> {
  const palette = await readPalette(sources.database, content.paletteRecordId);
  const wallOptions = createWallOptions(palette);
  const imageFiles = await Promise.all(
    content.images.map((image) => readImageBytes(sources, image)),
  );
  const images = imageFiles.filter((bytes) => bytes !== null).map(openImage);
  const resources = { fonts: sources.fonts, images, palette, wall: wallOptions[wallIndex] };
  const picture = recordCardPicture(content, resources);
  try {
    return { uri: await sources.cardSharing.writeCardFile(picture, CARD_SIZE), wallOptions };
  } finally {
    picture.dispose();
    images.forEach((image) => image.dispose());
  }
}
