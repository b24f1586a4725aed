import { dateLabel, links, nepalDateOf, nprLabel } from "@futsal/core";
import { router } from "expo-router";
import { Pressable } from "react-native";
import { Badge, Icon, Row, Spinner } from "@/components/ui";
import type { Week, WeekOutcome } from "../../weeks";
import { BookingStatusBadge } from "../status-badge";

type WeekRowProps = { week: Week; outcome?: WeekOutcome; ticked: boolean; onToggle?: () => void };

export function WeekRow({ week, outcome, ticked, onToggle }: WeekRowProps) {
  const label = dateLabel(nepalDateOf(week.wanted.starts_at));
  if (outcome === "waiting") return <Row label={label} trailing={<Spinner />} />;
  if (outcome && "refusal" in outcome) {
    return (
      <Row
        label={label}
        detail={outcome.refusal}
        trailing={<Badge tone="danger" label="Not booked" />}
      />
    );
  }

  const own = week.own ?? outcome?.booking;
  if (own) {
    return (
      <Row
        label={label}
        detail={own.expires_at ? "Tap to pay" : "Yours"}
        trailing={<BookingStatusBadge booking={own} />}
        onPress={() => router.push(links.booking(own.id))}
      />
    );
  }
  if (!week.offer) return <Row icon="ban" tone="muted" label={label} value={week.obstacle} />;
  return (
    <Pressable
      role="checkbox"
      aria-checked={ticked}
      disabled={!onToggle}
      onPress={onToggle}
      className="active:bg-sunken"
    >
      <Row
        leading={
          <Icon name={ticked ? "checkbox" : "square-outline"} tone={ticked ? "action" : "muted"} />
        }
        label={label}
        value={nprLabel(week.offer.slot.price_npr)}
      />
    </Pressable>
  );
}
