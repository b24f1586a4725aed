import { isAhead, links, type MatchWithPlayers, nprLabel } from "@futsal/core";
import { router } from "expo-router";
import { View } from "react-native";
import { withSignIn } from "@/auth";
import { whenLabel } from "@/bookings";
import {
  Badge,
  Card,
  DetailScreen,
  FadeDown,
  QueryView,
  Row,
  RowGroup,
  SkeletonList,
  Text,
  ValueRow,
} from "@/components/ui";
import { useServerNow } from "@/lib/clock";
import { NEEDS_CONNECTION } from "@/payments";
import { usePublicMatch } from "../hooks";
import { OWN_SPOT_LOOKS, roomLookOf, SKILL_LABELS } from "../labels";
import { JoinMatch } from "./join-match";
import { LeaveMatch } from "./leave-match";
import { MatchPlayers } from "./match-players";
import { ShareMatch } from "./share-match";
import { SpotNotice } from "./spot-notice";

type PartProps = { match: MatchWithPlayers };

function Essentials({ match }: PartProps) {
  const now = useServerNow();
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap gap-2">
        <Badge {...roomLookOf(match, now)} />
        <Badge label={SKILL_LABELS[match.skill]} />
        {match.my_spot && <Badge {...OWN_SPOT_LOOKS[match.my_spot]} />}
      </View>
      <View className="border-b border-line pb-3">
        <Text role="heading" variant="title">
          {whenLabel(match, now)}
        </Text>
        <Text weight="semibold">
          {match.venue_name} · {match.court_name}
        </Text>
        <Text variant="small" tone="muted">
          {match.venue_address}
        </Text>
      </View>
      <ValueRow strong tone="action" label="Share per player" value={nprLabel(match.share_npr)} />
    </Card>
  );
}

function Onward({ match }: PartProps) {
  const now = useServerNow();
  const post = () => router.push(`/posts/new?match_id=${match.id}`);
  return (
    <RowGroup title="This match">
      {isAhead(match, now) && (
        <Row
          icon="megaphone-outline"
          label="Post to feed"
          detail="Others can join from your post"
          onPress={() => withSignIn("post this match", post)}
        />
      )}
      {match.my_spot === "host" && (
        <Row
          icon="ticket-outline"
          label="Open the booking"
          detail="Cancelling it calls the match off"
          onPress={() => router.push(links.booking(match.booking_id))}
        />
      )}
      <Row
        icon="location-outline"
        label="See the venue"
        onPress={() => router.push(links.venue(match.venue_id))}
      />
    </RowGroup>
  );
}

type PublicMatchScreenProps = { id: string; wantsToJoin?: boolean };

export function PublicMatchScreen({ id, wantsToJoin = false }: PublicMatchScreenProps) {
  const query = usePublicMatch(id);
  return (
    <DetailScreen
      title="Match"
      actions={query.data && <ShareMatch match={query.data} />}
      offline={{ message: NEEDS_CONNECTION }}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<SkeletonList count={2} className="h-48" />}>
        {(match) => (
          <FadeDown className="gap-5">
            <View className="gap-3">
              <Essentials match={match} />
              <SpotNotice match={match} />
              <JoinMatch match={match} atOnce={wantsToJoin} />
              <LeaveMatch match={match} />
            </View>
            <MatchPlayers match={match} />
            <Onward match={match} />
          </FadeDown>
        )}
      </QueryView>
    </DetailScreen>
  );
}
