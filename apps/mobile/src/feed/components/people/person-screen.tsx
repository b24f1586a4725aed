import { FORMER_USER, links, type Person, type Role } from "@futsal/core";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { isRefusal, itemsOf } from "@/api";
import { ROLE_LABELS, useUser, withSignIn } from "@/auth";
import {
  Button,
  EmptyCard,
  ListScreen,
  PersonAvatar,
  QueryPlaceholder,
  ScreenScroll,
  Sheet,
  Text,
} from "@/components/ui";
import { postsInHand } from "../../cache";
import { blockedQuery, personQuery } from "../../queries";
import { BlockDecision } from "../decisions";
import { PostList } from "../post-list";
import { PostSkeletons } from "../post/post-skeletons";
import { UnblockButton } from "./unblock-button";

function NamePlate({ person, role }: { person: Person; role?: Role }) {
  return (
    <View className="flex-row items-center gap-3">
      <PersonAvatar person={person} size={56} />
      <View className="flex-1">
        <Text role="heading" variant="heading" numberOfLines={2}>
          {person.display_name}
        </Text>
        <Text variant="small" tone="muted" className="min-h-5">
          {role && ROLE_LABELS[role]}
        </Text>
      </View>
    </View>
  );
}

function MessageOrBlock({ person: { id, display_name } }: { person: Person }) {
  const [isAsking, setAsking] = useState(false);
  const close = () => setAsking(false);
  return (
    <View className="flex-row gap-2">
      <Button
        size="small"
        icon="chatbubble-outline"
        label="Message"
        onPress={() => withSignIn("send a message", () => router.navigate(links.chatWithUser(id)))}
        className="flex-1"
      />
      <Button
        variant="secondary"
        size="small"
        icon="ban-outline"
        label="Block"
        onPress={() => withSignIn("block someone", () => setAsking(true))}
      />
      <Sheet open={isAsking} title={`Block ${display_name}?`} onClose={close}>
        <BlockDecision id={id} onClose={close} />
      </Sheet>
    </View>
  );
}

export function PersonScreen({ id }: { id: string }) {
  const user = useUser();
  const query = useQuery(personQuery(id));
  const blocked = useInfiniteQuery({ ...blockedQuery, enabled: user !== null });
  const [tappedAuthor] = useState(
    () => postsInHand().find((post) => post.author_id === id)?.author,
  );
  const person = query.data ?? (tappedAuthor && { ...tappedAuthor, id });
  const hasLeft = isRefusal(query.error, "not_found");

  if (hasLeft || !person) {
    return (
      <ListScreen back title={hasLeft ? FORMER_USER : undefined}>
        <ScreenScroll>
          {hasLeft ? (
            <EmptyCard icon="person-outline" title="This account is no longer here" />
          ) : (
            <QueryPlaceholder query={query} skeleton={<PostSkeletons count={2} />} />
          )}
        </ScreenScroll>
      </ListScreen>
    );
  }

  const isBlocked = itemsOf(blocked.data).some((each) => each.id === id);
  const Actions = isBlocked ? UnblockButton : MessageOrBlock;
  return (
    <ListScreen
      back
      title={<NamePlate person={person} role={query.data?.role} />}
      header={user?.id !== id && <Actions person={person} />}
    >
      <PostList
        filter={{ author_id: id }}
        empty={
          isBlocked ? (
            <EmptyCard
              icon="ban-outline"
              title="You blocked this user"
              message="Unblock them to see their posts."
            />
          ) : (
            <EmptyCard icon="megaphone-outline" title="No posts to show" />
          )
        }
      />
    </ListScreen>
  );
}
