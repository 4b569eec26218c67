import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';

/** The weights that printed documents embed. */
export const PRINT_FONT_ASSETS = [
  { weight: 400, assetModule: PlusJakartaSans_400Regular },
  { weight: 700, assetModule: PlusJakartaSans_700Bold },
];
