import { useState } from "react";
import { View } from "react-native";
import { Button, type IconName } from "@/components/ui";
import { type LocalPicture, pickPicture, type PictureSource } from "../pick";

const SOURCES: { source: PictureSource; label: string; icon: IconName }[] = [
  { source: "library", label: "Add photo", icon: "image-outline" },
  { source: "camera", label: "Camera", icon: "camera-outline" },
];

type PictureButtonsProps = { onPicked: (picture: LocalPicture) => void; disabled?: boolean };

export function PictureButtons({ onPicked, disabled }: PictureButtonsProps) {
  const [opened, setOpened] = useState<PictureSource>();

  async function pickFrom(source: PictureSource) {
    setOpened(source);
    const picture = await pickPicture(source);
    setOpened(undefined);
    if (picture) onPicked(picture);
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {SOURCES.map(({ source, ...face }) => (
        <Button
          key={source}
          {...face}
          variant="secondary"
          size="small"
          busy={opened === source}
          disabled={disabled}
          onPress={() => void pickFrom(source)}
          className="grow"
        />
      ))}
    </View>
  );
}
