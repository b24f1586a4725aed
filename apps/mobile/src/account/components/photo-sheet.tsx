import type { User } from "@futsal/core";
import { useMutation } from "@tanstack/react-query";
import { View } from "react-native";
import { Avatar, Button, PersonAvatar, RequestFailure, Sheet } from "@/components/ui";
import { PictureButtons } from "@/images";
import { changePhoto } from "../api";

type PhotoSheetProps = { user: User; onClose: () => void };

export function PhotoSheet({ user, onClose }: PhotoSheetProps) {
  const saving = useMutation({ mutationFn: changePhoto, onSuccess: onClose });
  const picked = saving.variables;
  return (
    <Sheet open title="Change photo" onClose={onClose}>
      <View className="items-center">
        {picked ? (
          <Avatar name={user.display_name} uri={picked.uri} size={120} />
        ) : (
          <PersonAvatar person={user} size={120} />
        )}
      </View>
      <PictureButtons onPicked={saving.mutate} disabled={saving.isPending} />
      <RequestFailure error={saving.error} />
      {picked && (
        <Button
          label={saving.error ? "Retry" : "Saving"}
          busy={!saving.error}
          onPress={() => saving.mutate(picked)}
        />
      )}
      {user.avatar_url && !picked && (
        <Button
          variant="danger"
          size="small"
          label="Remove photo"
          busy={saving.isPending}
          onPress={() => saving.mutate(null)}
        />
      )}
    </Sheet>
  );
}
