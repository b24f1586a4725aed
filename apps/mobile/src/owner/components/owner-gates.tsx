import type { Venue } from "@futsal/core";
import type { ReactNode } from "react";
import { SignedInOnly, useUser } from "@/auth";
import { EmptyCard, FormScreen, ListScreen, QueryPlaceholder, ScreenScroll } from "@/components/ui";
import { useVenue } from "@/venues";

type NotYoursProps = { title: string; message: string };

export function NotYours({ title, message }: NotYoursProps) {
  return (
    <ListScreen back title={title}>
      <SignedInOnly reason="manage your venue">
        <ScreenScroll>
          <EmptyCard icon="lock-closed-outline" title="Nothing to manage here" message={message} />
        </ScreenScroll>
      </SignedInOnly>
    </ListScreen>
  );
}

type OwnVenueProps = {
  id: string;
  title: string;
  /** Asks the server first, so that a form does not start from the copy on the device. */
  fresh?: boolean;
  children: (venue: Venue) => ReactNode;
};

/** Loads a venue for a screen that only its owner may use. */
export function OwnVenue({ id, title, fresh, children }: OwnVenueProps) {
  const query = useVenue(id);
  const user = useUser();
  if (!query.data || (fresh && !query.isFetchedAfterMount)) {
    return (
      <FormScreen title={title}>
        <QueryPlaceholder query={query} />
      </FormScreen>
    );
  }
  if (query.data.owner_id !== user?.id) {
    return <NotYours title={title} message="Only its owner can change a venue." />;
  }
  return children(query.data);
}
