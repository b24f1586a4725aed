import { newComment } from "@futsal/core";
import { Keyboard, TextInput, View } from "react-native";
import { newId } from "@/api";
import { withSignIn } from "@/auth";
import { FieldError, IconButton } from "@/components/ui";
import { useColors } from "@/theme";
import { useCommentDrafts } from "../../draft";
import { commentOutbox } from "../../outboxes";

type CommentBoxProps = { postId: string; onSent: () => void };

export function CommentBox({ postId, onSent }: CommentBoxProps) {
  const colors = useColors();
  const body = useCommentDrafts((drafts) => drafts[postId] ?? "");
  const type = (text: string) => useCommentDrafts.setState({ [postId]: text || undefined });
  const { data, error } = newComment.safeParse({ body });

  async function send() {
    // The second tap of a double tap finds the draft gone.
    if (!data || !useCommentDrafts.getState()[postId]) return;
    type("");
    Keyboard.dismiss();
    await commentOutbox.add({ id: newId(), post_id: postId, ...data });
    onSent();
  }

  return (
    <>
      <FieldError message={body.trim() ? error?.issues[0]?.message : undefined} />
      <View className="flex-row items-end gap-2">
        <TextInput
          multiline
          aria-label="Your comment"
          placeholder="Write a comment…"
          cursorColor={colors.action}
          value={body}
          onChangeText={type}
          className="max-h-32 min-h-11 min-w-0 flex-1 rounded-card border border-edge px-4 py-2.5 font-regular text-[16px] text-ink placeholder:text-muted focus:border-action web:outline-none web:[field-sizing:content]"
        />
        <IconButton
          variant="primary"
          icon="arrow-up"
          label="Send comment"
          disabled={!data}
          onPress={() => withSignIn("comment", send)}
        />
      </View>
    </>
  );
}
