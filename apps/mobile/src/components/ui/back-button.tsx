import { router } from "expo-router";
import { IconButton } from "./icon-button";

/** A screen opened from a link has nothing behind it, so Back leads Home. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace("/"));

export function BackButton() {
  return <IconButton icon="chevron-back" label="Back" onPress={goBack} />;
}
