export { keepImages, releaseImages } from "./usage";
