import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { Linking } from "react-native";
import { toast } from "@/lib/toast";
import { saveOnDevice } from "./local-file";

/** The largest size that the server keeps. */
const MAX_SIDE = 1600;

export type PictureSource = "library" | "camera";

/** A picture on the device, shrunk and ready to upload. It is plain data, so a draft can hold it. */
export type LocalPicture = { uri: string; width: number; height: number };

async function takePhoto() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (granted) return ImagePicker.launchCameraAsync({ mediaTypes: "images" });
  toast.info("The camera is off for Futsal", "Tap to allow it in Settings.", {
    onPress: () => void Linking.openSettings(),
  });
  return undefined;
}

const OPEN = {
  library: () => ImagePicker.launchImageLibraryAsync({ mediaTypes: "images" }),
  camera: takePhoto,
};

/** Also turns HEIC, which the server cannot read, into WebP, and leaves the GPS position behind. */
async function shrink({ uri, width, height }: ImagePicker.ImagePickerAsset) {
  const editing = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_SIDE) {
    editing.resize(width > height ? { width: MAX_SIDE } : { height: MAX_SIDE });
  }
  const image = await editing.renderAsync();
  try {
    const saved = await saveOnDevice(image, { format: SaveFormat.WEBP, compress: 0.82 });
    return { uri: saved, width: image.width, height: image.height };
  } finally {
    image.release();
    editing.release();
  }
}

/** Undefined if the user backs out, or has been told why it did not work. */
export async function pickPicture(source: PictureSource): Promise<LocalPicture | undefined> {
  try {
    const asset = (await OPEN[source]())?.assets?.[0];
    return asset && (await shrink(asset));
  } catch {
    toast.error("That picture could not be opened", "Try another photo.");
    return undefined;
  }
}
