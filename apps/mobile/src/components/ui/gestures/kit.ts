// One module, since Expo loads at the start whatever two `import()`s have in common.
export { default as Gallery } from "react-native-awesome-gallery";
export { Gesture, GestureDetector } from "react-native-gesture-handler";
