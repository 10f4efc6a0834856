import { AtkinsonHyperlegibleNext_400Regular } from '@expo-google-fonts/atkinson-hyperlegible-next/400Regular';
import { AtkinsonHyperlegibleNext_600SemiBold } from '@expo-google-fonts/atkinson-hyperlegible-next/600SemiBold';
import { AtkinsonHyperlegibleNext_800ExtraBold } from '@expo-google-fonts/atkinson-hyperlegible-next/800ExtraBold';
import { useFonts } from 'expo-font';

import { typeface } from './tokens';

/** True once the fonts are in, or have failed: the system's will do then. */
export const useTypefaces = (): boolean => {
  const [loaded, error] = useFonts({
    [typeface.regular]: AtkinsonHyperlegibleNext_400Regular,
    [typeface.semibold]: AtkinsonHyperlegibleNext_600SemiBold,
    [typeface.heavy]: AtkinsonHyperlegibleNext_800ExtraBold,
  });
  return loaded || error !== null;
};
