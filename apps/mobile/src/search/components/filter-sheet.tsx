import { countLabel } from "@futsal/core";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useState } from "react";
import { View } from "react-native";
import { itemsOf } from "@/api";
import { Button, ChipGroup, type Choice, Section, Sheet } from "@/components/ui";
import { useServerNow } from "@/lib/clock";
import { AmenityChips, useAreas } from "@/venues";
import { resultsQuery, type Search } from "../api";
import * as choices from "../choices";
import { type Filters, replaceFilters } from "../filters";
import { ANY_TIME, DAY_PARTS, dayPartAround, exactStartOf, startingAt, withLength } from "../times";

type OneOrNoneProps<Value> = {
  label: string;
  options: Choice<Value>[];
  value: Value | undefined;
  scroll?: boolean;
  onChange: (value: Value | undefined) => void;
};

/** A second tap takes the choice off again. */
function OneOrNone<Value>({ onChange, ...group }: OneOrNoneProps<Value>) {
  const toggle = (value: Value) => onChange(value === group.value ? undefined : value);
  return (
    <Section title={group.label}>
      <ChipGroup {...group} onChange={toggle} />
    </Section>
  );
}

type TimeChoiceProps = { draft: Filters; onChange: (change: Filters) => void };

/** A part of the day, which opens into its hours. */
function TimeChoice({ draft, onChange }: TimeChoiceProps) {
  const part = dayPartAround(draft);
  const starts = choices.starts(useServerNow(), draft.date, part);
  return (
    <>
      <OneOrNone
        label="Time"
        options={choices.DAY_PARTS}
        value={part}
        onChange={(chosen) => onChange(chosen ? DAY_PARTS[chosen] : ANY_TIME)}
      />
      {part && starts.length > 0 && (
        <OneOrNone
          label="Start at"
          options={starts}
          value={exactStartOf(draft)}
          onChange={(hour) => onChange(hour ? startingAt(hour, draft.hours) : DAY_PARTS[part])}
        />
      )}
    </>
  );
}

/** Counting fetches the list itself, so it is ready by the time the sheet closes. */
function useApplyLabel(search: Search) {
  const { data, hasNextPage } = useInfiniteQuery(resultsQuery(search));
  if (!data) return "Show venues";
  const count = itemsOf(data).length;
  if (count === 0) return "Show close matches";
  return hasNextPage ? `Show ${count}+ venues` : `Show ${countLabel(count, "venue")}`;
}

type FilterSheetProps = { search: Search; onClose: () => void };

export function FilterSheet({ search: { filters, here }, onClose }: FilterSheetProps) {
  const [draft, setDraft] = useState(filters);
  const applyLabel = useApplyLabel({ filters: draft, here });
  const areas = useAreas();
  const now = useServerNow();
  const change = (part: Filters) => setDraft({ ...draft, ...part });

  function apply() {
    replaceFilters(draft);
    onClose();
  }

  return (
    <Sheet
      open
      title="Filters"
      onClose={onClose}
      footer={
        <View className="flex-row gap-2">
          <Button
            variant="secondary"
            label="Reset"
            onPress={() => setDraft({ sort: draft.sort })}
          />
          <Button label={applyLabel} onPress={apply} className="flex-1" />
        </View>
      }
    >
      <OneOrNone
        scroll
        label="Day"
        options={choices.days(now, filters.date)}
        value={draft.date}
        onChange={(date) => change({ date })}
      />
      <TimeChoice draft={draft} onChange={change} />
      <OneOrNone
        scroll
        label="Length"
        options={choices.LENGTHS}
        value={draft.hours ?? 1}
        onChange={(hours) => change(withLength(draft, hours ?? 1))}
      />
      <OneOrNone
        label="Highest price for an hour"
        options={choices.ceilings(filters.max_price)}
        value={draft.max_price}
        onChange={(max_price) => change({ max_price })}
      />
      <OneOrNone
        label="Court"
        options={choices.FORMATS}
        value={draft.format}
        onChange={(format) => change({ format })}
      />
      {areas.length > 0 && (
        <OneOrNone
          scroll
          label="Area"
          options={choices.areas(areas, filters.area)}
          value={draft.area}
          onChange={(area) => change({ area, bounds: undefined })}
        />
      )}
      <AmenityChips value={draft.amenities} onChange={(amenities) => change({ amenities })} />
    </Sheet>
  );
}
