import type { Feature, Platform } from "../platform";
import { imageRoutes } from "./routes";
import { forgetUnusedImages } from "./service";

export { storeImage } from "./service";
export { keepImages, releaseImages } from "./usage";

export const imagesFeature = (platform: Platform): Feature => ({
  routes: imageRoutes(platform),
  chores: [() => forgetUnusedImages(platform)],
});
