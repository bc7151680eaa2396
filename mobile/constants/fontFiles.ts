import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { SpaceMono_700Bold } from '@expo-google-fonts/space-mono/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { FontDisplay } from 'expo-font';

const textFonts = {
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  SpaceMono_700Bold,
};

export const fontFiles = {
  ...Object.fromEntries(
    Object.entries(textFonts).map(([name, uri]) => [name, { uri, display: FontDisplay.SWAP }]),
  ),
  ...Ionicons.font,
};
