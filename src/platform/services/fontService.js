import Ionicons from '@expo/vector-icons/Ionicons';
import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import { Sora_700Bold } from '@expo-google-fonts/sora/700Bold';
import { Sora_800ExtraBold } from '@expo-google-fonts/sora/800ExtraBold';
import { loadAsync } from 'expo-font';
import { Platform } from 'react-native';

/**
 * Android has no names for its own CJK fonts. Unless the phone is set to Japanese or Korean it draws
 * Chinese forms, so app.config.js embeds a Japanese font in the Android app.
 */
export const CJK_FONT_FAMILIES = Platform.select({
  ios: {
    japanese: 'Hiragino Sans',
    simplifiedChinese: 'PingFang SC',
    traditionalChinese: 'PingFang TC',
  },
  android: { japanese: 'NotoSansJP' },
});

/**
 * Registers the bundled fonts under the names that `getFontStyle` returns.
 *
 * @returns {Promise<void>}
 */
export function loadFonts() {
  return loadAsync({
    'Manrope-500': Manrope_500Medium,
    'Manrope-600': Manrope_600SemiBold,
    'Manrope-700': Manrope_700Bold,
    'Manrope-800': Manrope_800ExtraBold,
    'Sora-700': Sora_700Bold,
    'Sora-800': Sora_800ExtraBold,
    ...Ionicons.font,
  });
}
