import type { Post } from "@futsal/core";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { FadeDown, Icon, PagedList, PersonAvatar, Text } from "@/components/ui";
import { type OutboxEntry, useOutbox } from "@/lib/outbox";
import { useFeed } from "../hooks";
import { postOutbox, type UnsentPost } from "../outboxes";
import type { FeedFilter } from "../queries";
import { PostCard } from "./post/post-card";
import { PostSkeletons } from "./post/post-skeletons";
import { UnsentPostCard } from "./post/unsent-post-card";

type Entry = Post | OutboxEntry<UnsentPost>;

const keyOf = (entry: Entry) => ("item" in entry ? entry.item.id : entry.id);

/** A card is recycled only for another of its shape. */
const shapeOf = (entry: Entry) => ("item" in entry ? "unsent" : entry.picture ? "picture" : "text");

const renderEntry = (entry: Entry) =>
  "item" in entry ? <UnsentPostCard {...entry} /> : <PostCard post={entry} />;

function NewPostsPill({ posts, onPress }: { posts: Post[]; onPress: () => void }) {
  const authors = [...new Map(posts.map(({ author }) => [author.id, author])).values()];
  return (
    <FadeDown aria-live="polite" className="absolute top-4 self-center">
      <Pressable
        role="button"
        aria-label="New posts"
        onPress={() => onPress()}
        className="min-h-11 flex-row items-center gap-2 rounded-full border-2 border-white bg-action pl-3 pr-4 active:bg-purple-700"
      >
        <Icon name="arrow-up" size={16} tone="white" />
        <View className="flex-row pl-1">
          {authors.slice(0, 3).map((author) => (
            <View key={author.id} className="-ml-1.5 rounded-full border-2 border-action">
              <PersonAvatar person={author} size={24} />
            </View>
          ))}
        </View>
        <Text variant="small" weight="bold" tone="white">
          New posts
        </Text>
      </Pressable>
    </FadeDown>
  );
}

type PostListProps = {
  /** Give the list a new `key` when this changes. */
  filter: FeedFilter;
  showsUnsent?: boolean;
  header?: ReactNode;
  empty: ReactNode;
};

export function PostList({ filter, showsUnsent, ...parts }: PostListProps) {
  const { feed, edition, unseen, showNewest, reload, readAt } = useFeed(filter);
  const unsent = useOutbox(postOutbox);
  return (
    <View className="flex-1">
      <PagedList<Entry>
        key={edition}
        {...parts}
        query={feed}
        leading={showsUnsent ? [...unsent].reverse() : undefined}
        keyOf={keyOf}
        getItemType={shapeOf}
        renderItem={renderEntry}
        skeleton={<PostSkeletons count={3} />}
        onPull={reload}
        onViewableItemsChanged={({ viewableItems: [first] }) => first && readAt(first.index ?? 0)}
        maintainVisibleContentPosition={{ disabled: false }}
      />
      {unseen.length > 0 && <NewPostsPill posts={unseen} onPress={showNewest} />}
    </View>
  );
}
