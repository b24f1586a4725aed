import {
  dateLabel,
  type LedgerEntry,
  type LedgerTotals,
  links,
  nepalDateOf,
  nprLabel,
} from "@futsal/core";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { View } from "react-native";
import { useRefetchOnFocus } from "@/api";
import {
  Card,
  EmptyCard,
  Ground,
  PagedList,
  Pinstripes,
  Skeleton,
  Text,
  ValueRow,
} from "@/components/ui";
import { ledgerQuery, ledgerTotalsQuery, refreshLedger } from "../api";
import { PaymentLine } from "./payment-line";

function Totals({ totals }: { totals: LedgerTotals }) {
  const awaited = [
    { label: "Refunds under way", amount: totals.refunds_under_way_npr },
    { label: "Owed by venues", amount: totals.owed_by_venues_npr },
  ].filter(({ amount }) => amount > 0);
  return (
    <Ground
      tone="dark"
      role="group"
      aria-label="Totals"
      className="overflow-hidden rounded-card bg-night"
    >
      <Pinstripes />
      <View className="gap-1.5 p-5">
        <Text variant="overline" tone="muted">
          Net spent
        </Text>
        <Text variant="display" tone="action">
          {nprLabel(totals.net_npr)}
        </Text>
        <ValueRow label="Paid" value={nprLabel(totals.paid_npr)} />
        <ValueRow label="Refunded" value={nprLabel(totals.refunded_npr)} />
        {awaited.map(({ label, amount }) => (
          <ValueRow key={label} label={label} value={nprLabel(amount)} tone="warning" />
        ))}
      </View>
    </Ground>
  );
}

function Entry({ entry }: { entry: LedgerEntry }) {
  const link = entry.match_id ? links.match(entry.match_id) : links.booking(entry.booking_id);
  return (
    <Card onPress={() => router.push(link)} className="gap-1">
      <Text variant="caption" weight="semibold" tone="action" numberOfLines={1}>
        {dateLabel(nepalDateOf(entry.starts_at))} at {entry.venue_name}
      </Text>
      <PaymentLine payment={entry} />
    </Card>
  );
}

export function Ledger() {
  const entries = useInfiniteQuery(ledgerQuery);
  const totals = useQuery(ledgerTotalsQuery);
  useRefetchOnFocus(refreshLedger);
  return (
    <PagedList
      query={entries}
      header={
        totals.data ? (
          <Totals totals={totals.data} />
        ) : (
          totals.isPending && <Skeleton className="h-40 rounded-card" />
        )
      }
      renderItem={(entry) => <Entry entry={entry} />}
      empty={
        <EmptyCard
          icon="receipt-outline"
          title="No payments yet"
          message="Every payment and refund will be listed here."
        />
      }
    />
  );
}
