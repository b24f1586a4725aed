import { dateLabel, instantAt, type NepalDate, nepalDateOf, toInstant } from "@futsal/core";
import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerEvent,
} from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Platform, Pressable } from "react-native";
import { palette } from "@/theme";
import type { DatePickerProps } from "./date-choice";
import { Sheet } from "./sheet";

const noonOn = (date: NepalDate) => new Date(instantAt(date, 12));

/** Opens the platform's calendar, on Nepal's dates, when its children are pressed. */
export function DatePicker({
  label,
  value,
  onChange,
  min,
  max,
  className = "",
  children,
}: DatePickerProps) {
  const [open, setOpen] = useState(false);

  function finish(event: DateTimePickerEvent, picked?: Date) {
    setOpen(false);
    if (event.type === "set" && picked) onChange(nepalDateOf(toInstant(picked)));
  }

  const calendar = {
    mode: "date",
    timeZoneName: "Asia/Kathmandu",
    value: noonOn(value),
    minimumDate: min ? noonOn(min) : undefined,
    maximumDate: max ? noonOn(max) : undefined,
    onChange: finish,
  } as const;

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={dateLabel(value)}
        onPress={() =>
          Platform.OS === "android" ? DateTimePickerAndroid.open(calendar) : setOpen(true)
        }
        className={`active:opacity-70 ${className}`}
      >
        {children}
      </Pressable>
      <Sheet open={open} onClose={() => setOpen(false)} title={label}>
        <DateTimePicker
          {...calendar}
          display="inline"
          themeVariant="light"
          accentColor={palette.purple[500]}
          style={{ alignSelf: "center" }}
        />
      </Sheet>
    </>
  );
}
