import {
  countLabel,
  gameTimeLabel,
  type Instant,
  newWalkIn,
  nprLabel,
  periodOf,
  readRupees,
  sumOf,
} from "@futsal/core";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch } from "react-hook-form";
import { useOccasion } from "@/api";
import { ChipGroup, FormSheet, FormTextBox, NumberStepper } from "@/components/ui";
import { haptics } from "@/lib/haptics";
import { toast } from "@/lib/toast";
import { enterWalkIn } from "../../api";
import { RUPEES_BOX } from "../typed-boxes";

/** Free hours in a row on one court, with the price of each. */
export type FreeRun = { court: { id: string; name: string }; starts_at: Instant; prices: number[] };

type WalkInSheetProps = { run: FreeRun; onClose: () => void };

export function WalkInSheet({ run: { court, starts_at, prices }, onClose }: WalkInSheetProps) {
  const occasion = useOccasion();
  const form = useForm({
    resolver: zodResolver(newWalkIn),
    defaultValues: {
      court_id: court.id,
      starts_at,
      hours: 1,
      walk_in_name: "",
      walk_in_phone: "",
      paid_npr: 0,
    },
  });
  const { control, setValue } = form;
  const hours = Number(useWatch({ control, name: "hours" }));
  const paidNpr = readRupees(String(useWatch({ control, name: "paid_npr" })));
  const priceOf = (length: number) => sumOf(prices.slice(0, length));
  const when = `${court.name} · ${gameTimeLabel(periodOf(starts_at, hours))}`;

  const setPaid = (amount: number) => setValue("paid_npr", amount, { shouldValidate: true });

  function setHours(length: number) {
    if (paidNpr === priceOf(hours)) setPaid(priceOf(length));
    setValue("hours", length);
  }

  return (
    <FormSheet
      title="New booking"
      subtitle={when}
      saveLabel="Save booking"
      form={form}
      onSave={async (walkIn) => {
        await enterWalkIn(walkIn, occasion);
        haptics.success();
        toast.success(`Booked for ${walkIn.walk_in_name}`, when);
      }}
      onClose={onClose}
    >
      <FormTextBox
        control={control}
        name="walk_in_name"
        label="Player's name"
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormTextBox control={control} name="paid_npr" label="Cash collected" {...RUPEES_BOX} />
      <ChipGroup
        label="Usual amounts"
        className="-mt-2"
        options={[
          { value: 0, label: "Nothing yet" },
          { value: priceOf(hours), label: `All ${nprLabel(priceOf(hours))}` },
        ]}
        value={paidNpr}
        onChange={setPaid}
      />
      <NumberStepper
        label="Length"
        value={hours}
        min={1}
        max={prices.length}
        format={(count) => countLabel(count, "hour")}
        onChange={setHours}
      />
      <FormTextBox
        control={control}
        name="walk_in_phone"
        label="Phone (optional)"
        inputMode="tel"
        autoComplete="off"
      />
    </FormSheet>
  );
}
