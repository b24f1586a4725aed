import {
  countLabel,
  DELETION_DAYS,
  type DeletionPreview,
  FORMER_USER,
  gameTimeLabel,
  nprLabel,
  type Role,
} from "@futsal/core";
import { View } from "react-native";
import { Row, RowGroup, Text } from "@/components/ui";

const REFUND_LABELS: Record<Role, string> = { player: "You get back", owner: "Players get back" };

const ifAny = (count: number, verb: string, thing: string, things?: string) =>
  count > 0 ? [`We ${verb} your ${countLabel(count, thing, things)}.`] : [];

const sentencesOf = (preview: DeletionPreview) => [
  ...ifAny(preview.venue_count, "close", "venue"),
  ...ifAny(preview.booking_count, "cancel", "upcoming booking"),
  ...ifAny(preview.hosted_match_count, "call off", "public match", "public matches"),
  ...ifAny(preview.match_spot_count, "give up", "match spot"),
  `Your pictures are removed, and your posts, comments and messages show as “${FORMER_USER}”.`,
  `Every device is signed out now, and the account is gone within ${DELETION_DAYS} days.`,
  "Payment records are kept for accounting.",
];

type DeletionConsequencesProps = { preview: DeletionPreview; role: Role };

export function DeletionConsequences({ preview, role }: DeletionConsequencesProps) {
  return (
    <>
      {preview.cancellations.length > 0 && (
        <RowGroup>
          <Row
            label={`${REFUND_LABELS[role]} ${nprLabel(preview.refund_npr)}`}
            icon="cash-outline"
          />
          {preview.cancellations.map((game) => (
            <Row
              key={game.id}
              label={game.venue_name}
              detail={`${gameTimeLabel(game)}\n${nprLabel(game.refund_npr)} back of ${nprLabel(game.paid_npr)} paid`}
            />
          ))}
        </RowGroup>
      )}
      <View role="list" className="gap-2">
        {sentencesOf(preview).map((sentence) => (
          <View key={sentence} role="listitem" className="flex-row gap-3">
            <View className="mt-2.5 h-1.5 w-1.5 rounded-full bg-danger" />
            <Text className="flex-1">{sentence}</Text>
          </View>
        ))}
      </View>
    </>
  );
}
