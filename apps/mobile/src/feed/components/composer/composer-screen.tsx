import { countCharacters, MAX_POST_LENGTH, newPost, POST_KINDS, type PostKind } from "@futsal/core";
import { router } from "expo-router";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { newId } from "@/api";
import { withSignIn } from "@/auth";
import {
  Button,
  Chip,
  ConfirmSheet,
  FormScreen,
  Ground,
  IconButton,
  Text,
  TextBox,
} from "@/components/ui";
import { type LocalPicture, PictureButtons, PictureView } from "@/images";
import { haptics } from "@/lib/haptics";
import { attachMatch, clearDraft, editDraft, isBlank, useDraft } from "../../draft";
import { postOutbox } from "../../outboxes";
import { KIND_FACES } from "../../text";
import { showWholeFeed } from "../../view";
import { DraftExtras } from "./draft-extras";

const PROMPTS: Record<PostKind | "plain", string> = {
  plain: "What's happening on the court?",
  players_wanted: "How many do you need, and when?",
  opponent_wanted: "Who are you, and when can you play?",
};

function publish() {
  const draft = useDraft.getState();
  // The second tap of a double tap finds the draft gone.
  if (isBlank(draft)) return;
  void postOutbox.add({ ...draft, id: newId() });
  clearDraft();
  haptics.success();
  showWholeFeed();
  router.dismissTo("/feed");
}

function DraftPicture({ picture }: { picture?: LocalPicture }) {
  if (!picture) return <PictureButtons onPicked={(picture) => editDraft({ picture })} />;
  return (
    <View>
      <PictureView picture={picture} label="Your photo" className="rounded-control" />
      <Ground tone="dark" className="absolute right-2 top-2 rounded-full bg-scrim">
        <IconButton
          icon="close"
          label="Remove photo"
          onPress={() => editDraft({ picture: undefined })}
        />
      </Ground>
    </View>
  );
}

function DiscardButton() {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <IconButton icon="trash-outline" label="Discard draft" onPress={() => setAsking(true)} />
      <ConfirmSheet
        destructive
        open={isAsking}
        title="Discard this draft?"
        confirmLabel="Discard"
        cancelLabel="Keep writing"
        onConfirm={clearDraft}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

export function ComposerScreen({ matchId }: { matchId?: string }) {
  const draft = useDraft();
  const length = countCharacters(draft.body.trim());
  const problem = newPost.shape.body.safeParse(draft.body).error?.issues[0]?.message;

  useEffect(() => {
    if (matchId) void attachMatch(matchId);
  }, [matchId]);

  return (
    <FormScreen
      title="New post"
      subtitle={isBlank(draft) ? "Everyone can see it" : "Draft saved"}
      actions={!isBlank(draft) && <DiscardButton />}
      offline={{ message: "No connection. Posts are sent later." }}
      footer={
        <View className="flex-row items-center gap-4">
          <Text
            variant="small"
            weight="semibold"
            tone={length > MAX_POST_LENGTH ? "danger" : "muted"}
            className="min-w-20"
          >
            {length} / {MAX_POST_LENGTH}
          </Text>
          <Button
            label="Post"
            disabled={problem !== undefined}
            onPress={() => withSignIn("write a post", publish)}
            className="flex-1"
          />
        </View>
      }
    >
      <TextBox
        multiline
        autoFocus
        label="Your post"
        placeholder={PROMPTS[draft.kind ?? "plain"]}
        value={draft.body}
        onChangeText={(body) => editDraft({ body })}
        error={length > 0 ? problem : undefined}
      />
      <View className="flex-row flex-wrap gap-2">
        {POST_KINDS.map((kind) => (
          <Chip
            key={kind}
            label={KIND_FACES[kind].label}
            selected={draft.kind === kind}
            onPress={() => editDraft({ kind: draft.kind === kind ? undefined : kind })}
          />
        ))}
      </View>
      <DraftPicture picture={draft.picture} />
      <DraftExtras />
    </FormScreen>
  );
}
