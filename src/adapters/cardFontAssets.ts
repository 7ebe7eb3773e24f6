import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Newsreader_500Medium } from '@expo-google-fonts/newsreader/500Medium';
import { Newsreader_500Medium_Italic } from '@expo-google-fonts/newsreader/500Medium_Italic';

import type { CardFontFiles } from '../services/cardSharing';

export async function readCardFaces(
  readAsset: (moduleId: number) => Promise<Uint8Array>,
): Promise<CardFontFiles['faces']> {
  const [title, heading, body, strong] = await Promise.all([
    readAsset(Newsreader_500Medium_Italic),
    readAsset(Newsreader_500Medium),
    readAsset(Inter_400Regular),
    readAsset(Inter_600SemiBold),
  ]);
  return { title, heading, body, strong };
}
