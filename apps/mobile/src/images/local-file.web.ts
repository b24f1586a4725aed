import type { ImageRef, SaveOptions } from "expo-image-manipulator";

/** A blob's address dies with the page, and a draft has to outlive it. */
export async function saveOnDevice(image: ImageRef, options: SaveOptions) {
  const { base64 } = await image.saveAsync({ ...options, base64: true });
  return `data:image/${options.format};base64,${base64}`;
}

export async function filePartOf(uri: string) {
  const binary = atob(uri.slice(uri.indexOf(",") + 1));
  return new Blob([Uint8Array.from(binary, (byte) => byte.charCodeAt(0))]);
}
