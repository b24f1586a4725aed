// Each package's root would bundle every one of its weights.
import { OpenSans_400Regular } from "@expo-google-fonts/open-sans/400Regular";
import { OpenSans_600SemiBold } from "@expo-google-fonts/open-sans/600SemiBold";
import { OpenSans_700Bold } from "@expo-google-fonts/open-sans/700Bold";
import { Pacifico_400Regular } from "@expo-google-fonts/pacifico/400Regular";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { fonts } from "./tokens";

/** True once text can be drawn. If a font fails to load, the system's face stands in. */
export function useBundledFonts() {
  const [loaded, error] = useFonts({
    [fonts.regular]: OpenSans_400Regular,
    [fonts.semibold]: OpenSans_600SemiBold,
    [fonts.bold]: OpenSans_700Bold,
    [fonts.wordmark]: Pacifico_400Regular,
    ...Ionicons.font,
  });
  return loaded || error !== null;
}
