import { links, type Venue } from "@futsal/core";
import { router } from "expo-router";
import { Badge, Button, EmptyCard, FormScreen, Notice, Row, RowGroup } from "@/components/ui";
import { courtSummary } from "../../labels";
import { managePaths } from "../../paths";
import { OwnVenue } from "../owner-gates";

type VenueIdProps = { venueId: string };

export function NoCourts({ venueId }: VenueIdProps) {
  return (
    <EmptyCard
      icon="football-outline"
      title="No court is open yet"
      message="Players find your venue once it has a court to book."
      action={{ label: "Add a court", onPress: () => router.push(managePaths.newCourt(venueId)) }}
    />
  );
}

function CourtRows({ venue }: { venue: Venue }) {
  if (venue.courts.length === 0) return <NoCourts venueId={venue.id} />;
  return (
    <>
      <RowGroup title="Courts">
        {venue.courts.map((court) => (
          <Row
            key={court.id}
            icon="football-outline"
            label={court.name}
            detail={courtSummary(court)}
            trailing={court.active ? undefined : <Badge label="Inactive" />}
            onPress={() => router.push(managePaths.court(venue.id, court.id))}
          />
        ))}
      </RowGroup>
      <Button
        variant="secondary"
        icon="add"
        label="Add a court"
        onPress={() => router.push(managePaths.newCourt(venue.id))}
      />
    </>
  );
}

export function VenueHubScreen({ venueId }: VenueIdProps) {
  return (
    <OwnVenue id={venueId} title="Manage venue">
      {(venue) => (
        <FormScreen title="Manage venue" subtitle={venue.name}>
          {!venue.active && (
            <Notice message="This venue is not listed, so players cannot find or book it." />
          )}
          <RowGroup title="Venue">
            <Row
              icon="storefront-outline"
              label="Edit venue"
              detail="Address, photos, hours and refunds"
              onPress={() => router.push(managePaths.editVenue(venue.id))}
            />
            <Row
              icon="eye-outline"
              label="See it as players do"
              onPress={() => router.push(links.venue(venue.id))}
            />
          </RowGroup>
          <CourtRows venue={venue} />
        </FormScreen>
      )}
    </OwnVenue>
  );
}
