import { resolve } from 'node:path';

/**
 * Font files for generated test charts. The code reader must never be trained on these families.
 */
export const HELD_OUT_FONT_PATHS = [
  'atkinson-hyperlegible-next/400Regular/AtkinsonHyperlegibleNext_400Regular.ttf',
  'atkinson-hyperlegible-next/700Bold/AtkinsonHyperlegibleNext_700Bold.ttf',
  'barlow-condensed/500Medium/BarlowCondensed_500Medium.ttf',
  'barlow-condensed/700Bold/BarlowCondensed_700Bold.ttf',
  'ibm-plex-mono/400Regular/IBMPlexMono_400Regular.ttf',
  'ibm-plex-mono/700Bold/IBMPlexMono_700Bold.ttf',
  'work-sans/400Regular/WorkSans_400Regular.ttf',
  'work-sans/700Bold/WorkSans_700Bold.ttf',
  'karla/400Regular/Karla_400Regular.ttf',
  'karla/700Bold/Karla_700Bold.ttf',
].map((path) => resolve('node_modules/@expo-google-fonts', path));
