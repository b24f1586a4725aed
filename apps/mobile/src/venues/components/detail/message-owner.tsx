import { links, type Venue } from "@futsal/core";
import { router } from "expo-router";
import { useUser, withSignIn } from "@/auth";
import { Button, IconButton } from "@/components/ui";

type MessageOwnerProps = { venue: Venue; compact?: boolean };

export function MessageOwner({ venue, compact }: MessageOwnerProps) {
  if (useUser()?.id === venue.owner_id) return null;
  const openChat = () => router.navigate(links.chatWithOwner(venue.id));
  const button = {
    icon: "chatbubble-ellipses-outline",
    label: "Message owner",
    onPress: () => withSignIn("message the owner", openChat),
  } as const;
  return compact ? <IconButton {...button} /> : <Button variant="secondary" {...button} />;
}
