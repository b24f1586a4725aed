import { imagesApi } from "@futsal/core";
import { call } from "@/api";
import { filePartOf } from "./local-file";
import type { LocalPicture } from "./pick";

export async function uploadPicture(picture: LocalPicture, onProgress?: (share: number) => void) {
  const form = new FormData();
  form.append("file", await filePartOf(picture.uri));
  return call(imagesApi.upload, { form, onProgress });
}
