import type { PostComment } from "@futsal/core";
import type { FlashListRef } from "@shopify/flash-list";
import { router } from "expo-router";
import { useRef } from "react";
import { View } from "react-native";
import { isRefusal } from "@/api";
import {
  EmptyCard,
  ListScreen,
  PagedList,
  QueryPlaceholder,
  ScreenScroll,
  Section,
  SkeletonList,
  Text,
} from "@/components/ui";
import { useThread } from "../hooks";
import { useUnsentComments } from "../outboxes";
import { CommentBox } from "./comments/comment-box";
import { CommentRow, UnsentCommentRow } from "./comments/comment-row";
import { PostCard } from "./post/post-card";
import { PostSkeletons } from "./post/post-skeletons";

function PostGone() {
  return (
    <EmptyCard
      icon="eye-off-outline"
      title="This post is gone"
      message="It was deleted, or is hidden from you."
      action={{ label: "Back to the feed", onPress: () => router.dismissTo("/feed") }}
    />
  );
}

export function PostScreen({ id }: { id: string }) {
  const { post, comments, reload } = useThread(id);
  const unsent = useUnsentComments(id);
  const list = useRef<FlashListRef<PostComment>>(null);
  const isGone = isRefusal(post.error, "not_found") || isRefusal(post.error, "invalid_request");

  if (isGone || !post.data) {
    return (
      <ListScreen back title="Post">
        <ScreenScroll>
          {isGone ? (
            <PostGone />
          ) : (
            <QueryPlaceholder query={post} skeleton={<PostSkeletons count={1} />} />
          )}
        </ScreenScroll>
      </ListScreen>
    );
  }

  return (
    <ListScreen
      back
      title="Post"
      footer={
        <CommentBox postId={id} onSent={() => list.current?.scrollToEnd({ animated: true })} />
      }
    >
      <PagedList
        ref={list}
        query={comments}
        onPull={reload}
        keyboardDismissMode="on-drag"
        header={
          <View className="gap-5">
            <PostCard whole post={post.data} />
            <Section title="Comments" />
          </View>
        }
        renderItem={(comment) => <CommentRow comment={comment} />}
        skeleton={<SkeletonList count={Math.min(post.data.comment_count, 3)} className="h-16" />}
        empty={
          unsent.length === 0 && <Text tone="muted">No comments yet. Be the first to reply.</Text>
        }
        footer={unsent.map((entry) => (
          <UnsentCommentRow key={entry.item.id} {...entry} />
        ))}
      />
    </ListScreen>
  );
}
