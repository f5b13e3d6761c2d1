import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

/** The largest system text scale that the layouts support. */
export const MAX_FONT_SCALE = 2;

/** The limit for text that shares a row of fixed width, where a larger scale would break it inside a word or a number. */
export const MAX_COMPACT_FONT_SCALE = 1.4;

/** The Inter keys are the font families of global.css. An icon has no size until its font has loaded. */
export const APP_FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold, ...MaterialCommunityIcons.font };
