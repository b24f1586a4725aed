import { type Booking, countLabel, type Venue } from "@futsal/core";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { isRefusal, useRefetchOnFocus } from "@/api";
import {
  DetailScreen,
  EmptyCard,
  QueryView,
  ScreenScroll,
  Skeleton,
  SkeletonList,
  UnderlineTabs,
} from "@/components/ui";
import type { Browsed } from "../../browsing";
import { useVenue } from "../../hooks";
import { SlotsTab } from "../slots/slots-tab";
import { AboutTab } from "./about-tab";
import { MessageOwner } from "./message-owner";
import { PhotoStrip } from "./photo-strip";
import { RefundsTab } from "./refunds-tab";

const TABS = [
  { value: "slots", label: "Slots" },
  { value: "about", label: "About" },
  { value: "refunds", label: "Refunds" },
] as const;

/** What later features know about the visitor. */
type Personal = { ownGames?: Booking[]; heart?: ReactNode };

type VenueTabsProps = Browsed & Personal & { venue: Venue; onRefresh: () => unknown };

function VenueTabs({ venue, onRefresh, heart, ...slots }: VenueTabsProps) {
  const [tab, setTab] = useState<(typeof TABS)[number]["value"]>("slots");
  return (
    <>
      <PhotoStrip pictures={venue.pictures} />
      <View className="mx-5 flex-row">
        <UnderlineTabs options={TABS} value={tab} onChange={setTab} className="flex-1" />
        <View className="justify-center border-b border-line">{heart}</View>
      </View>
      {/* The grid stays mounted, so that reading the policy does not lose the chosen day. */}
      <View className={tab === "slots" ? "flex-1" : "hidden"}>
        <SlotsTab venue={venue} {...slots} />
      </View>
      {tab !== "slots" && (
        <ScreenScroll key={tab} onRefresh={onRefresh}>
          {tab === "about" ? <AboutTab venue={venue} /> : <RefundsTab venue={venue} />}
        </ScreenScroll>
      )}
    </>
  );
}

function VenueGone() {
  return (
    <DetailScreen>
      <EmptyCard
        icon="football-outline"
        title="This venue isn't listed"
        message="It may have closed, or the link may be wrong."
        action={{ label: "Find a court", onPress: () => router.dismissTo("/") }}
      />
    </DetailScreen>
  );
}

type VenueScreenProps = Browsed & Personal & { id: string };

export function VenueScreen({ id, ...tabs }: VenueScreenProps) {
  const query = useVenue(id);
  useRefetchOnFocus(query.refetch);
  const { data, error } = query;
  if (isRefusal(error) && (error.status === 404 || error.fields?.id)) return <VenueGone />;

  return (
    <DetailScreen
      scroll={false}
      title={data?.name}
      subtitle={data && `${data.area} · ${countLabel(data.courts.length, "court")}`}
      actions={data && <MessageOwner compact venue={data} />}
      offline={{ message: "Booking needs a connection.", updatedAt: query.dataUpdatedAt }}
    >
      <QueryView
        query={query}
        className="gap-4 px-5 pt-1"
        skeleton={
          <>
            <Skeleton className="h-24 rounded-control" />
            <SkeletonList count={7} className="h-12" />
          </>
        }
      >
        {(venue) => <VenueTabs venue={venue} onRefresh={query.refetch} {...tabs} />}
      </QueryView>
    </DetailScreen>
  );
}
