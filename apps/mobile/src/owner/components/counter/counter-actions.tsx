import {
  amountDue,
  type BookingDetail,
  canMarkNoShow,
  cashPayment,
  isPayable,
  nprLabel,
  refundOnNoShow,
  statusAt,
  sumOf,
} from "@futsal/core";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useOccasion } from "@/api";
import { View } from "react-native";
import { Button, ConfirmSheet, FormSheet, FormTextBox } from "@/components/ui";
import { useServerNow } from "@/lib/clock";
import { toast } from "@/lib/toast";
import { recordCash } from "../../api";
import { useCounterStep } from "../../hooks";
import { RUPEES_BOX } from "../typed-boxes";

type BookingProps = { booking: BookingDetail };

const cashOwedOn = ({ payments }: BookingDetail) =>
  sumOf(
    payments
      .filter(
        ({ kind, method, status }) =>
          kind === "refund" && method === "cash" && status === "initiated",
      )
      .map((refund) => refund.amount_npr),
  );

/** What the owner does next: confirm, take cash, or hand it back. */
export function CounterActions({ booking }: BookingProps) {
  const status = statusAt(booking, useServerNow());
  const [takingCash, setTakingCash] = useState(false);
  const confirm = useCounterStep("confirm", booking.id);
  const handBack = useCounterStep("markCashReturned", booking.id);

  const canConfirm = status === "pending" && booking.expires_at === null;
  const canTakeCash = amountDue(booking) > 0 && isPayable({ status });
  const owedNpr = cashOwedOn(booking);
  if (!canConfirm && !canTakeCash && owedNpr === 0) return null;

  return (
    <View className="gap-2">
      {canConfirm && (
        <Button
          icon="checkmark"
          label="Confirm"
          busy={confirm.isPending}
          onPress={confirm.mutate}
        />
      )}
      {canTakeCash && (
        <Button
          variant={canConfirm ? "secondary" : "primary"}
          icon="cash-outline"
          label="Record cash"
          onPress={() => setTakingCash(true)}
        />
      )}
      {owedNpr > 0 && (
        <Button
          label={`Mark ${nprLabel(owedNpr)} as returned`}
          busy={handBack.isPending}
          onPress={handBack.mutate}
        />
      )}
      {takingCash && <CashSheet booking={booking} onClose={() => setTakingCash(false)} />}
    </View>
  );
}

function CashSheet({ booking, onClose }: BookingProps & { onClose: () => void }) {
  const occasion = useOccasion();
  const dueNpr = amountDue(booking);
  const form = useForm({
    resolver: zodResolver(cashPayment),
    defaultValues: { method: "cash", amount_npr: dueNpr },
  });
  return (
    <FormSheet
      title="Record cash"
      subtitle={`${nprLabel(dueNpr)} is due`}
      saveLabel="Save payment"
      form={form}
      onSave={async ({ amount_npr }) => {
        await recordCash(booking.id, amount_npr, occasion);
        toast.success(`${nprLabel(amount_npr)} recorded`);
      }}
      onClose={onClose}
    >
      <FormTextBox
        control={form.control}
        name="amount_npr"
        label="Cash collected"
        {...RUPEES_BOX}
      />
    </FormSheet>
  );
}

export function NoShowButton({ booking }: BookingProps) {
  const now = useServerNow();
  const [asking, setAsking] = useState(false);
  const mark = useCounterStep("markNoShow", booking.id);
  if (!canMarkNoShow(booking, now)) return null;

  const refundNpr = refundOnNoShow(booking) + booking.shares_npr;
  const outcome =
    refundNpr > 0
      ? `You keep only the deposit, and ${nprLabel(refundNpr)} goes back.`
      : "There is nothing to refund.";
  const close = () => setAsking(false);
  return (
    <>
      <Button variant="danger" label="Mark as no-show" onPress={() => setAsking(true)} />
      <ConfirmSheet
        open={asking}
        destructive
        title="Nobody came?"
        message={`${outcome} This cannot be undone.`}
        confirmLabel="Yes, a no-show"
        busy={mark.isPending}
        onConfirm={() => mark.mutate(undefined, { onSettled: close })}
        onClose={close}
      />
    </>
  );
}
