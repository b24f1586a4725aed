import { MAX_VENUE_PHOTOS, type Picture } from "@futsal/core";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { errorMessage } from "@/api";
import { FieldError, IconButton, Section, Spinner, Text } from "@/components/ui";
import { type LocalPicture, PictureButtons, PictureView, uploadPicture } from "@/images";
import { EDITOR_UPLOAD } from "../editor-shell";
import type { VenueFormProps } from "./venue-form";

const TILE = "h-28 w-[48%] rounded-control";

export function PhotoFields({ form, saved }: VenueFormProps & { saved: Picture[] }) {
  const {
    field: { onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: "photos" });
  const [pictures, setPictures] = useState(saved);

  function show(next: Picture[]) {
    setPictures(next);
    onChange(next.map(({ url }) => url));
  }

  const upload = useMutation({
    ...EDITOR_UPLOAD,
    mutationFn: (picked: LocalPicture) => uploadPicture(picked),
    onSuccess: (picture) => show([...pictures, picture]),
  });

  return (
    <Section title="Photos">
      <View className="flex-row flex-wrap justify-between gap-y-3">
        {pictures.map((picture, index) => (
          <View key={picture.url} className={`overflow-hidden ${TILE}`}>
            <PictureView cover picture={picture} label={`Photo ${index + 1}`} className="flex-1" />
            <View className="absolute right-1 top-1">
              <IconButton
                icon="trash-outline"
                label={`Remove photo ${index + 1}`}
                onPress={() => show(pictures.filter((each) => each !== picture))}
              />
            </View>
          </View>
        ))}
        {upload.isPending && (
          <View className={`justify-center bg-sunken ${TILE}`}>
            <Spinner />
          </View>
        )}
        <Text variant="caption" tone="muted" className="w-full">
          Up to {MAX_VENUE_PHOTOS}. The first is the one on your card in search.
        </Text>
      </View>
      <PictureButtons
        onPicked={upload.mutate}
        disabled={upload.isPending || pictures.length >= MAX_VENUE_PHOTOS}
      />
      <FieldError message={upload.error ? errorMessage(upload.error) : error?.message} />
    </Section>
  );
}
