import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Newsreader_500Medium } from '@expo-google-fonts/newsreader/500Medium';
import { Newsreader_500Medium_Italic } from '@expo-google-fonts/newsreader/500Medium_Italic';

/** Asset modules by the family names in `fontFamilies`. */
export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Newsreader_500Medium,
  Newsreader_500Medium_Italic,
};
