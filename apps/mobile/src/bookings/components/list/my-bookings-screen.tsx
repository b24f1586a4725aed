import { useInfiniteQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useState } from "react";
import { itemsOf, useRefetchOnFocus } from "@/api";
import { ProfileButton, SignedInOnly } from "@/auth";
import { EmptyCard, ListScreen, PagedList, Segments } from "@/components/ui";
import { Ledger, NEEDS_CONNECTION } from "@/payments";
import { bookingListQueries } from "../../api";
import { BookingCard } from "./booking-card";
import { PurchaseNotices, useHasPurchaseNotices } from "./purchase-notices";

const VIEWS = [
  { value: "upcoming", label: "Upcoming" },
  { value: "past", label: "Past" },
  { value: "payments", label: "Payments" },
] as const;

function BookingList({ when }: { when: keyof typeof bookingListQueries }) {
  const shown = useInfiniteQuery(bookingListQueries[when]);
  // Loaded too, so that switching waits for nothing and "yet" is said only to a newcomer.
  const other = useInfiniteQuery(bookingListQueries[when === "past" ? "upcoming" : "past"]);
  const hasNotices = useHasPurchaseNotices();
  useRefetchOnFocus(shown.refetch);
  return (
    <PagedList
      query={shown}
      header={hasNotices && <PurchaseNotices />}
      renderItem={(booking) => <BookingCard booking={booking} />}
      empty={
        <EmptyCard
          icon="ticket-outline"
          title={itemsOf(other.data).length > 0 ? `No ${when} games` : "No bookings yet"}
          message="Pick a free hour, and your ticket will be here."
          action={{ label: "Find a court", onPress: () => router.navigate("/") }}
        />
      }
    />
  );
}

export function MyBookingsScreen() {
  const [view, setView] = useState<(typeof VIEWS)[number]["value"]>("upcoming");
  return (
    <ListScreen
      title="My bookings"
      actions={<ProfileButton />}
      offline={{ message: NEEDS_CONNECTION }}
    >
      <SignedInOnly reason="see your bookings">
        <Segments options={VIEWS} value={view} onChange={setView} className="mx-5 mt-4" />
        {view === "payments" ? <Ledger /> : <BookingList key={view} when={view} />}
      </SignedInOnly>
    </ListScreen>
  );
}
