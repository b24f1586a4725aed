import { listSizeUrl, type Picture } from "@futsal/core";
import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { absoluteUrl } from "@/api";
import type { LocalPicture } from "../pick";

// Beyond these a picture is cropped, so that a screenshot or a panorama does not take over a list.
const TALLEST = 3 / 4;
const WIDEST = 3;

type PictureViewProps = {
  picture: Picture | LocalPicture;
  /** What a screen reader says. Leave it out where the picture is decoration. */
  label?: string;
  size?: "list" | "full";
  /** Fills the box that `className` gives, in place of taking the picture's own shape. */
  cover?: boolean;
  className?: string;
};

function sourceOf(picture: Picture | LocalPicture, size: PictureViewProps["size"]) {
  if ("uri" in picture) return { uri: picture.uri };
  const uri = absoluteUrl(size === "full" ? picture.url : listSizeUrl(picture.url));
  return { uri, placeholder: { thumbhash: picture.thumbhash } };
}

export function PictureView({
  picture,
  label = "",
  size,
  cover,
  className = "",
}: PictureViewProps) {
  const { uri, placeholder } = sourceOf(picture, size);
  const aspectRatio = Math.min(Math.max(picture.width / picture.height, TALLEST), WIDEST);
  return (
    <View
      style={cover ? undefined : { aspectRatio }}
      className={`overflow-hidden bg-sunken ${className}`}
    >
      <Image
        source={{ uri }}
        recyclingKey={uri}
        placeholder={placeholder}
        placeholderContentFit="cover"
        transition={150}
        accessible={label !== ""}
        accessibilityLabel={label}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
