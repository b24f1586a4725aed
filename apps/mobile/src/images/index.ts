export { uploadPicture } from "./api";
export { PictureButtons } from "./components/picture-buttons";
export { PictureGallery } from "./components/picture-gallery";
export { PictureView } from "./components/picture-view";
export type { LocalPicture } from "./pick";
