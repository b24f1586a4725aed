import type { Picture } from "@futsal/core";
import { useState } from "react";
import { Pressable, ScrollView } from "react-native";
import { PictureGallery, PictureView } from "@/images";

type PhotoStripProps = { pictures: Picture[] };

export function PhotoStrip({ pictures }: PhotoStripProps) {
  const [opened, setOpened] = useState<number>();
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
            <PictureView cover picture={picture} className="h-24 rounded-control" />
          </Pressable>
        ))}
      </ScrollView>
      {opened !== undefined && (
        <PictureGallery pictures={pictures} startAt={opened} onClose={() => setOpened(undefined)} />
      )}
    </>
  );
}
