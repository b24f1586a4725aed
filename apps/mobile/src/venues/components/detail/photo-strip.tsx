import type { Picture } from "@futsal/core";
import { useState } from "react";
import { Pressable, ScrollView, useWindowDimensions } from "react-native";
import { PictureGallery, PictureView } from "@/images";

/** On a shorter screen, or with large text, the photos give up a row to the grid of hours. */
const ROOMY_HEIGHT = 700;

type PhotoStripProps = { pictures: Picture[] };

export function PhotoStrip({ pictures }: PhotoStripProps) {
  const [opened, setOpened] = useState<number>();
  const { height, fontScale } = useWindowDimensions();
  const size = height / fontScale < ROOMY_HEIGHT ? "h-14" : "h-24";
  if (pictures.length === 0) return null;
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="shrink-0 grow-0"
        contentContainerClassName="grow gap-2 px-5 pt-1"
      >
        {pictures.map((picture, index) => (
          <Pressable
            key={picture.url}
            role="button"
            aria-label={`Open photo ${index + 1} of ${pictures.length}`}
            onPress={() => setOpened(index)}
            className={`grow active:opacity-70 ${index === 0 ? "w-44" : "w-28"}`}
          >
            <PictureView cover picture={picture} className={`rounded-control ${size}`} />
          </Pressable>
        ))}
      </ScrollView>
      {opened !== undefined && (
        <PictureGallery pictures={pictures} startAt={opened} onClose={() => setOpened(undefined)} />
      )}
    </>
  );
}
