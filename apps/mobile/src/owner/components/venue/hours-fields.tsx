import { type OpenHours, type Weekday, WEEKDAY_LABELS, WEEKDAYS } from "@futsal/core";
import { useState } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { RowGroup, Section, SwitchRow, Text, TextBox } from "@/components/ui";
import { TIME_BOX } from "../typed-boxes";
import { type DayHours, onEveryDay, USUAL_HOURS, type VenueFormProps } from "./venue-form";

const isSameEveryDay = (week: OpenHours) =>
  WEEKDAYS.every((weekday) => week[weekday] && String(week[weekday]) === String(week.sun));

function withDay(week: OpenHours, weekday: Weekday, hours: DayHours | undefined): OpenHours {
  const { [weekday]: _replaced, ...others } = week;
  return hours ? { ...others, [weekday]: hours } : others;
}

type TimePairProps = {
  day: string;
  hours: DayHours;
  errors: (string | undefined)[];
  onChange: (hours: DayHours) => void;
};

function TimePair({ day, hours: [opens, closes], errors, onChange }: TimePairProps) {
  return (
    <View className="flex-row gap-3 px-4 pb-4">
      <TextBox
        {...TIME_BOX}
        label="Opens"
        aria-label={`Opens ${day}`}
        value={opens}
        error={errors[0]}
        onChangeText={(typed) => onChange([typed, closes])}
      />
      <TextBox
        {...TIME_BOX}
        label="Closes"
        aria-label={`Closes ${day}`}
        value={closes}
        error={errors[1]}
        onChangeText={(typed) => onChange([opens, typed])}
      />
    </View>
  );
}

export function HoursFields({ form }: VenueFormProps) {
  const {
    field: { value: week, onChange },
    formState: { errors },
  } = useController({ control: form.control, name: "open_hours" });
  const [sameEveryDay, setSameEveryDay] = useState(isSameEveryDay(week));
  const typicalDay = Object.values(week)[0] ?? USUAL_HOURS;
  const errorsOn = (weekday: Weekday) => [
    errors.open_hours?.[weekday]?.[0]?.message,
    errors.open_hours?.[weekday]?.[1]?.message,
  ];

  function switchMode(same: boolean) {
    setSameEveryDay(same);
    if (same) onChange(onEveryDay(typicalDay));
  }

  function dayRow(weekday: Weekday) {
    const hours = week[weekday];
    const setHours = (next?: DayHours) => onChange(withDay(week, weekday, next));
    return (
      <View key={weekday}>
        <SwitchRow
          label={WEEKDAY_LABELS[weekday]}
          detail={hours ? undefined : "Closed"}
          value={Boolean(hours)}
          onChange={(open) => setHours(open ? typicalDay : undefined)}
        />
        {hours && (
          <TimePair
            day={`on ${WEEKDAY_LABELS[weekday]}`}
            hours={hours}
            errors={errorsOn(weekday)}
            onChange={setHours}
          />
        )}
      </View>
    );
  }

  return (
    <Section title="Opening hours">
      <RowGroup>
        <View>
          <SwitchRow label="Same hours every day" value={sameEveryDay} onChange={switchMode} />
          {sameEveryDay && (
            <TimePair
              day="every day"
              hours={typicalDay}
              errors={errorsOn("sun")}
              onChange={(hours) => onChange(onEveryDay(hours))}
            />
          )}
        </View>
        {!sameEveryDay && WEEKDAYS.map(dayRow)}
      </RowGroup>
      <Text variant="caption" tone="muted">
        Type 18:00 or 6 pm. Closing at 2 am means the next morning. Changing hours cancels no
        booking.
      </Text>
    </Section>
  );
}
