import { router } from "expo-router";
import { useState } from "react";
import { ProfileButton, SignedInOnly } from "@/auth";
import {
  type Choice,
  EmptyCard,
  ListScreen,
  PagedList,
  Segments,
  SkeletonList,
} from "@/components/ui";
import type { MatchListName } from "../api";
import { useMatchList } from "../hooks";
import { PublicMatchCard } from "./public-match-card";

const LISTS: Choice<MatchListName>[] = [
  { value: "all", label: "Coming up" },
  { value: "mine", label: "My matches" },
];

const WHEN_EMPTY: Record<MatchListName, string> = {
  all: "No matches coming up",
  mine: "You have no matches yet",
};

function Cards({ name }: { name: MatchListName }) {
  return (
    <PagedList
      query={useMatchList(name)}
      renderItem={(match) => <PublicMatchCard match={match} />}
      skeleton={<SkeletonList className="h-36" />}
      empty={
        <EmptyCard
          icon="people-outline"
          title={WHEN_EMPTY[name]}
          message="Short of players? Open a booking and choose Make public match."
          action={{ label: "Go to my bookings", onPress: () => router.navigate("/bookings") }}
        />
      }
    />
  );
}

export function MatchListScreen() {
  const [name, setName] = useState<MatchListName>("all");
  return (
    <ListScreen title="Matches" actions={<ProfileButton />}>
      <Segments options={LISTS} value={name} onChange={setName} className="mx-5 mt-4" />
      {name === "all" ? (
        <Cards name="all" />
      ) : (
        <SignedInOnly reason="see your matches">
          <Cards name="mine" />
        </SignedInOnly>
      )}
    </ListScreen>
  );
}
