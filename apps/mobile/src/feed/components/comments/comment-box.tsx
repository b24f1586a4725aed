import { newComment } from "@futsal/core";
import { Keyboard } from "react-native";
import { newId } from "@/api";
import { withSignIn } from "@/auth";
import { SendBox } from "@/components/ui";
import { useCommentDrafts } from "../../draft";
import { commentOutbox } from "../../outboxes";

type CommentBoxProps = { postId: string; onSent: () => void };

export function CommentBox({ postId, onSent }: CommentBoxProps) {
  const draft = useCommentDrafts((drafts) => drafts[postId] ?? "");
  const setDraft = (text: string) => useCommentDrafts.setState({ [postId]: text || undefined });

  async function send(body: string) {
    // The second tap of a double tap finds the draft gone.
    if (!useCommentDrafts.getState()[postId]) return;
    setDraft("");
    Keyboard.dismiss();
    await commentOutbox.add({ id: newId(), post_id: postId, body });
    onSent();
  }

  return (
    <SendBox
      rule={newComment.shape.body}
      aria-label="Your comment"
      placeholder="Write a comment…"
      sendLabel="Send comment"
      value={draft}
      onChangeText={setDraft}
      onSend={(body) => withSignIn("comment", () => send(body))}
    />
  );
}
