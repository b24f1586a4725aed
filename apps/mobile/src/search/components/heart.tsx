import { searchApi, type VenueCard } from "@futsal/core";
import { useInfiniteQuery } from "@tanstack/react-query";
import { itemsOf, pagesFor } from "@/api";
import { useUser } from "@/auth";
import { IconButton } from "@/components/ui";
import { useSetFavourite } from "../hooks";

type HeartProps = Pick<VenueCard, "id" | "favourite">;

export function Heart({ id, favourite }: HeartProps) {
  const setFavourite = useSetFavourite();
  return (
    <IconButton
      variant="plain"
      icon={favourite ? "heart" : "heart-outline"}
      tone={favourite ? "action" : "ink"}
      label={favourite ? "Remove from favourites" : "Add to favourites"}
      onPress={() => setFavourite({ id, favourite: !favourite })}
    />
  );
}

/** For a venue's own screen, which a link can open with no card at hand. */
export function VenueHeart({ id }: { id: string }) {
  const cards = useInfiniteQuery({
    ...pagesFor(searchApi.venues, { query: { venue_id: id } }),
    enabled: useUser() !== null,
    // Kept around, it would push a real search out of the device's copy.
    gcTime: 0,
  });
  return <Heart id={id} favourite={itemsOf(cards.data).some((card) => card.favourite)} />;
}
