import { View } from "react-native";
import type { DatePickerProps } from "./date-choice";

/** The browser's own date input, lying unseen over its children. */
export function DatePicker({
  label,
  value,
  onChange,
  min = "2000-01-01",
  max = "2099-12-31",
  className = "",
  children,
}: DatePickerProps) {
  return (
    <View className={`active:opacity-70 web:has-[:focus-visible]:outline ${className}`}>
      {children}
      <input
        type="date"
        required
        aria-label={label}
        value={value}
        min={min}
        max={max}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ target }) => target.validity.valid && onChange(target.value)}
        style={{ position: "absolute", inset: 0, width: "100%", opacity: 0, cursor: "pointer" }}
      />
    </View>
  );
}
