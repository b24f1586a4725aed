import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

export type SharedFile = {
  name: string;
  mimeType: string;
  content: string;
  encoding?: "utf8" | "base64";
};

export async function shareText(message: string) {
  await Share.share({ message });
}

export async function shareFile({ name, mimeType, content, encoding = "utf8" }: SharedFile) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content, { encoding });
  await shareAsync(file.uri, { mimeType });
}
