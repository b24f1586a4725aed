import type { PostComment } from "@futsal/core";
import { View } from "react-native";
import { useUser } from "@/auth";
import type { OutboxEntry } from "@/lib/outbox";
import { writingOfComment } from "../../api";
import { useCommentDrafts } from "../../draft";
import { commentOutbox, type UnsentComment } from "../../outboxes";
import { Byline } from "../byline";
import { LinkedText } from "../linked-text";
import { SendStatus } from "../send-status";
import { WritingMenu } from "../writing-menu";

export function CommentRow({ comment }: { comment: PostComment }) {
  const { id, author, body, created_at } = comment;
  return (
    <View>
      <Byline author={author} writtenAt={created_at} avatarSize={32}>
        <WritingMenu key={id} writing={writingOfComment(comment)} author={author} />
      </Byline>
      <View className="pl-11">
        <LinkedText selectable text={body} />
      </View>
    </View>
  );
}

function takeBack({ id, post_id, body }: UnsentComment) {
  useCommentDrafts.setState((drafts) => ({ [post_id]: `${body} ${drafts[post_id] ?? ""}` }));
  void commentOutbox.discard(id);
}

export function UnsentCommentRow({ item, failure }: OutboxEntry<UnsentComment>) {
  const user = useUser();
  if (!user) return null;
  return (
    <View className="px-5 pb-3">
      <Byline author={user} avatarSize={32} />
      <View className="gap-1 pl-11">
        <LinkedText text={item.body} />
        <SendStatus
          failure={failure}
          onRetry={() => commentOutbox.retry(item.id)}
          onEdit={() => takeBack(item)}
        />
      </View>
    </View>
  );
}
