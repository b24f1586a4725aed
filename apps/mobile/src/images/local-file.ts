import { File } from "expo-file-system";
import type { ImageRef, SaveOptions } from "expo-image-manipulator";
import { RequestError } from "@/api";

export const saveOnDevice = async (image: ImageRef, options: SaveOptions) =>
  (await image.saveAsync(options)).uri;

export async function filePartOf(uri: string) {
  // The system may have cleared the cache, and the upload would then look like a lost connection.
  if (!new File(uri).exists) {
    const message = "The picture is no longer on this phone. Choose it again.";
    throw new RequestError({ code: "picture_gone", status: 422, message });
  }
  // React Native's FormData streams a file that is described this way.
  return { uri, name: "picture.webp", type: "image/webp" } as unknown as Blob;
}
