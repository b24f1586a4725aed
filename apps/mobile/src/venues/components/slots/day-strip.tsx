import { dateLabel, type DayLoad, type NepalDate, nepalDateOf, type Venue } from "@futsal/core";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { Pressable, ScrollView, View } from "react-native";
import { DatePicker, Icon, Text } from "@/components/ui";
import { useServerNow } from "@/lib/clock";
import { dayLoadsQuery } from "../../api";
import { bookableDates } from "../../days";

function roomLabel({ free_slots, total_slots }: DayLoad) {
  if (total_slots === 0) return "Closed";
  return free_slots === 0 ? "Full" : `${free_slots} free`;
}

type DayTileProps = {
  date: NepalDate;
  isToday: boolean;
  load?: DayLoad;
  selected: boolean;
  onSelect: (date: NepalDate) => void;
};

function DayTile({ date, isToday, load, selected, onSelect }: DayTileProps) {
  const [weekday, day] = dateLabel(date).split(" ");
  const room = load && roomLabel(load);
  const takenPct = load?.total_slots ? 100 - (100 * load.free_slots) / load.total_slots : 0;
  return (
    <Pressable
      role="tab"
      aria-selected={selected}
      aria-label={[isToday && "Today", dateLabel(date), room].filter(Boolean).join(", ")}
      onPress={() => onSelect(date)}
      className={`min-w-[68px] items-center rounded-control px-2 pb-2 pt-1.5 active:opacity-70 ${selected ? "bg-action" : "bg-surface"}`}
    >
      <Text variant="small" weight="bold" tone={selected ? "on-action" : "ink"}>
        {isToday ? "Today" : `${weekday} ${day}`}
      </Text>
      <Text variant="caption" tone={selected ? "on-action" : "muted"}>
        {room ?? "\u00a0"}
      </Text>
      <View className={`mt-1 h-1 w-11 rounded-full ${selected ? "bg-gold-600" : "bg-line"}`}>
        <View
          className={`h-1 rounded-full ${selected ? "bg-on-action" : "bg-action"}`}
          style={{ width: `${takenPct}%` }}
        />
      </View>
    </Pressable>
  );
}

type DayStripProps = { venue: Venue; value: NepalDate; onChange: (date: NepalDate) => void };

export function DayStrip({ venue, value, onChange }: DayStripProps) {
  const now = useServerNow();
  const loads = useQuery(dayLoadsQuery(venue.id)).data;
  const strip = useRef<ScrollView>(null);
  const [stripWidth, setStripWidth] = useState(0);
  const dates = bookableDates(venue.open_hours, now);
  const today = nepalDateOf(now);

  // The day before the chosen one stays in view.
  const offset = (Math.max(0, dates.indexOf(value) - 1) * stripWidth) / dates.length;
  useEffect(() => {
    strip.current?.scrollTo({ x: offset });
  }, [offset]);

  return (
    <View className="flex-row gap-1.5 pl-5">
      <DatePicker
        label="Choose a date"
        value={value}
        onChange={onChange}
        min={dates[0]}
        max={dates[dates.length - 1]}
        className="w-11 items-center justify-center rounded-control bg-surface"
      >
        <Icon name="calendar-outline" tone="action" />
      </DatePicker>
      <ScrollView
        ref={strip}
        horizontal
        role="tablist"
        aria-label="Days"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-1.5 pr-1.5"
        onContentSizeChange={(width) => setStripWidth(width)}
      >
        {dates.map((date) => (
          <DayTile
            key={date}
            date={date}
            isToday={date === today}
            load={loads?.find((load) => load.date === date)}
            selected={date === value}
            onSelect={onChange}
          />
        ))}
      </ScrollView>
    </View>
  );
}
