import { countLabel, FORMER_USER, links, type MatchWithPlayers, type Person } from "@futsal/core";
import { router } from "expo-router";
import { useUser, withSignIn } from "@/auth";
import { Avatar, IconButton, PersonAvatar, Row, RowGroup } from "@/components/ui";

function Member({ person, detail }: { person: Person | null; detail?: string }) {
  const viewerId = useUser()?.id;
  if (!person)
    return (
      <Row label={FORMER_USER} detail={detail} leading={<Avatar name={FORMER_USER} size={36} />} />
    );

  const { id, display_name } = person;
  const message = () => withSignIn("send a message", () => router.push(links.chatWithUser(id)));
  return (
    <Row
      label={display_name}
      detail={detail}
      value={id === viewerId ? "You" : undefined}
      leading={<PersonAvatar person={person} size={36} />}
      trailing={
        id !== viewerId && (
          <IconButton
            icon="chatbubble-outline"
            label={`Message ${display_name}`}
            onPress={message}
          />
        )
      }
    />
  );
}

type MatchPlayersProps = { match: MatchWithPlayers };

export function MatchPlayers({ match }: MatchPlayersProps) {
  const { host, host_spots, players, slots_total } = match;
  const hostDetail =
    host_spots > 1 ? `Host, bringing ${countLabel(host_spots - 1, "other")}` : "Host";
  return (
    <RowGroup title={`${host_spots + players.length} of ${slots_total} players`}>
      <Member person={host} detail={hostDetail} />
      {players.map((player, index) => (
        <Member key={player?.id ?? index} person={player} />
      ))}
    </RowGroup>
  );
}
