import {
  countLabel,
  type Court,
  hourLabel,
  hoursBetween,
  hourStartsIn,
  type Instant,
  instantAt,
  lengthInHours,
  type NepalDate,
  newBlock,
  type OpenHours,
  openHoursOn,
  type Period,
  periodOf,
  plusHours,
  scheduleDateOf,
  scheduleSpan,
  startOfNepalHour,
} from "@futsal/core";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, useFormState, useWatch } from "react-hook-form";
import { useOccasion } from "@/api";
import {
  ChipGroup,
  DateField,
  Field,
  FieldError,
  FormSheet,
  FormTextBox,
  NumberStepper,
  Segments,
} from "@/components/ui";
import { useServerNow } from "@/lib/clock";
import { addBlock } from "../../api";
import { blockLabel } from "../../labels";

const KINDS = [
  { value: "hours", label: "Hours" },
  { value: "dates", label: "Whole dates" },
] as const;

/** The hours of a date that a block may start at: the open ones still ahead, or else any. */
function startsOn(date: NepalDate, openHours: OpenHours, now: Instant) {
  const isAhead = (hour: Instant) => hour >= startOfNepalHour(now);
  const open = openHoursOn(openHours, date)
    .map((hour) => instantAt(date, hour))
    .filter(isAhead);
  return open.length > 0 ? open : hourStartsIn(scheduleSpan(openHours, date)).filter(isAhead);
}

const firstHourOn = (date: NepalDate, openHours: OpenHours, now: Instant) =>
  periodOf(startsOn(date, openHours, now)[0] ?? startOfNepalHour(now), 1);

type PeriodFieldsProps = {
  period: Period;
  onChange: (period: Period) => void;
  openHours: OpenHours;
  now: Instant;
};

function HourRange({ period, onChange, openHours, now }: PeriodFieldsProps) {
  const date = scheduleDateOf(openHours, period.starts_at);
  const hoursLeftFrom = (start: Instant) =>
    hoursBetween(start, scheduleSpan(openHours, date).ends_at);
  return (
    <>
      <DateField
        label="Date"
        value={date}
        min={scheduleDateOf(openHours, now)}
        onChange={(picked) => onChange(firstHourOn(picked, openHours, now))}
      />
      <Field label="From">
        <ChipGroup
          scroll
          label="From"
          options={startsOn(date, openHours, now).map((value) => ({
            value,
            label: hourLabel(value),
          }))}
          value={period.starts_at}
          onChange={(start) =>
            onChange(periodOf(start, Math.min(lengthInHours(period), hoursLeftFrom(start))))
          }
        />
      </Field>
      <NumberStepper
        label="Length"
        value={lengthInHours(period)}
        min={1}
        max={hoursLeftFrom(period.starts_at)}
        format={(count) => countLabel(count, "hour")}
        onChange={(hours) => onChange(periodOf(period.starts_at, hours))}
      />
    </>
  );
}

function DateRange({ period, onChange, openHours, now }: PeriodFieldsProps) {
  const first = scheduleDateOf(openHours, period.starts_at);
  const last = scheduleDateOf(openHours, plusHours(period.ends_at, -1));
  return (
    <>
      <DateField
        label="First date"
        value={first}
        min={scheduleDateOf(openHours, now)}
        onChange={(picked) =>
          onChange(scheduleSpan(openHours, picked, picked > last ? picked : last))
        }
      />
      <DateField
        label="Last date"
        value={last}
        min={first}
        onChange={(picked) => onChange(scheduleSpan(openHours, first, picked))}
      />
    </>
  );
}

type BlockSheetProps = { court: Court; openHours: OpenHours; onClose: () => void };

export function BlockSheet({ court, openHours, onClose }: BlockSheetProps) {
  const now = useServerNow();
  const [kind, setKind] = useState<"hours" | "dates">("hours");
  const occasion = useOccasion();
  const form = useForm({
    resolver: zodResolver(newBlock),
    defaultValues: { ...firstHourOn(scheduleDateOf(openHours, now), openHours, now), reason: "" },
  });
  const { control, setValue } = form;
  const [starts_at, ends_at] = useWatch({ control, name: ["starts_at", "ends_at"] });
  const { errors } = useFormState({ control });
  const period = { starts_at, ends_at };
  const PeriodFields = kind === "hours" ? HourRange : DateRange;

  function setPeriod(next: Period) {
    setValue("starts_at", next.starts_at);
    setValue("ends_at", next.ends_at, { shouldValidate: true });
  }

  function switchKind(next: typeof kind) {
    const date = scheduleDateOf(openHours, starts_at);
    setKind(next);
    setPeriod(next === "hours" ? firstHourOn(date, openHours, now) : scheduleSpan(openHours, date));
  }

  // A block of today starts now, or the games already played would stand in its way.
  const fromNow = (start: Instant) => (start < now ? startOfNepalHour(now) : start);

  return (
    <FormSheet
      title={`Block ${court.name}`}
      subtitle={blockLabel(period, openHours)}
      saveLabel="Block"
      form={form}
      onSave={(block) =>
        addBlock(court.id, { ...block, starts_at: fromNow(block.starts_at) }, occasion)
      }
      onClose={onClose}
    >
      <Segments options={KINDS} value={kind} onChange={switchKind} />
      <PeriodFields period={period} onChange={setPeriod} openHours={openHours} now={now} />
      <FieldError message={errors.starts_at?.message ?? errors.ends_at?.message} />
      <FormTextBox
        control={control}
        name="reason"
        label="Reason (optional)"
        hint="Only you see it"
      />
    </FormSheet>
  );
}
