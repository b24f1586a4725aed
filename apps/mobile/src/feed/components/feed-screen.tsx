import type { PostKind } from "@futsal/core";
import { useState } from "react";
import { View } from "react-native";
import { ProfileButton, useUser, withSignIn } from "@/auth";
import { Button, Chip, type Choice, EmptyCard, ListScreen, Segments } from "@/components/ui";
import { openComposer } from "../navigation";
import type { FeedFilter } from "../queries";
import { showWholeFeed, useFeedView } from "../view";
import { AreaSheet } from "./area-sheet";
import { PostList } from "./post-list";

const KINDS: Choice<PostKind | undefined>[] = [
  { value: undefined, label: "All" },
  { value: "players_wanted", label: "Players" },
  { value: "opponent_wanted", label: "Opponents" },
];

const NOBODY_WANTS: Record<PostKind, string> = {
  players_wanted: "Nobody needs players",
  opponent_wanted: "Nobody needs an opponent",
};

function NoPosts({ kind, area, author_id }: FeedFilter) {
  const nothing = author_id ? "No posts of yours" : kind ? NOBODY_WANTS[kind] : "No posts";
  return (
    <EmptyCard
      icon="megaphone-outline"
      title={`${nothing} ${area ? `in ${area}` : "yet"}`}
      message="Find a keeper, challenge a team or show last night's game."
      action={{ label: "Write a post", onPress: openComposer }}
    >
      {kind || area || author_id ? (
        <Button variant="ghost" size="small" label="Show all posts" onPress={showWholeFeed} />
      ) : null}
    </EmptyCard>
  );
}

export function FeedScreen() {
  const { kind, area, onlyMine, visit } = useFeedView();
  const user = useUser();
  const [isChoosingArea, setChoosingArea] = useState(false);
  const filter = { kind, area, author_id: onlyMine ? user?.id : undefined };
  const isMine = filter.author_id !== undefined;

  const filters = (
    <View className="gap-3">
      <Segments options={KINDS} value={kind} onChange={(kind) => useFeedView.setState({ kind })} />
      <View className="flex-row flex-wrap gap-2">
        <Chip
          role="button"
          icon="location-outline"
          label={area ?? "All areas"}
          selected={area !== undefined}
          onPress={() => setChoosingArea(true)}
        />
        <Chip
          icon="person-outline"
          label="My posts"
          selected={isMine}
          onPress={() =>
            withSignIn("see your posts", () => useFeedView.setState({ onlyMine: !isMine }))
          }
        />
      </View>
    </View>
  );

  return (
    <ListScreen
      title="Feed"
      offline={{ message: "No connection. Posts are sent later." }}
      actions={
        <>
          <Button size="small" icon="create-outline" label="New post" onPress={openComposer} />
          <ProfileButton />
        </>
      }
    >
      <PostList
        key={JSON.stringify([filter, visit])}
        filter={filter}
        showsUnsent
        header={filters}
        empty={<NoPosts {...filter} />}
      />
      {isChoosingArea && (
        <AreaSheet
          noneLabel="All areas"
          value={area}
          onChange={(area) => useFeedView.setState({ area })}
          onClose={() => setChoosingArea(false)}
        />
      )}
    </ListScreen>
  );
}
