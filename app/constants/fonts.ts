import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { PlaypenSans_400Regular } from '@expo-google-fonts/playpen-sans/400Regular';
import { SpaceMono_400Regular } from '@expo-google-fonts/space-mono/400Regular';
import Ionicons from '@expo/vector-icons/Ionicons';

export const FONT_ASSETS = {
  Nunito_400Regular,
  Nunito_700Bold,
  PlaypenSans_400Regular,
  SpaceMono_400Regular,
  ...Ionicons.font,
};
