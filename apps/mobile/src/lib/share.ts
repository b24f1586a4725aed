import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { toast } from "./toast";

export type SharedFile = {
  name: string;
  mimeType: string;
  content: string;
  encoding?: "utf8" | "base64";
};

const tellOfFailure = () => toast.error("That couldn't be shared", "Try again.");

export async function shareText(message: string) {
  await Share.share({ message }).catch(tellOfFailure);
}

export async function shareFile({ name, mimeType, content, encoding = "utf8" }: SharedFile) {
  try {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content, { encoding });
    await shareAsync(file.uri, { mimeType });
  } catch {
    tellOfFailure();
  }
}
