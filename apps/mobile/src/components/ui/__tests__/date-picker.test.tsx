import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { renderInApp } from "@/testing";
import { DateStepper } from "..";

function renderStepper(value = "2027-02-06") {
  const onChange = jest.fn();
  renderInApp(<DateStepper value={value} min="2027-02-01" max="2027-03-03" onChange={onChange} />);
  return onChange;
}

const press = (name) => fireEvent.press(screen.getByRole("button", { name }));

/** Android shows a dialog, and iOS a calendar in a sheet. */
function openCalendar() {
  press("Choose a date");
  return (Platform.OS === "android" ? DateTimePickerAndroid.open : DateTimePicker).mock.lastCall[0];
}

test("the calendar opens on the date in Nepal, within its limits", () => {
  renderStepper();
  expect(openCalendar()).toMatchObject({
    timeZoneName: "Asia/Kathmandu",
    value: new Date("2027-02-06T12:00+05:45"),
    minimumDate: new Date("2027-02-01T12:00+05:45"),
    maximumDate: new Date("2027-03-03T12:00+05:45"),
  });
});

test("a pick is read as Nepal's date, even while UTC is on the day before", () => {
  const onChange = renderStepper();
  const calendar = openCalendar();
  act(() => calendar.onChange({ type: "set" }, new Date("2027-02-09T18:20Z")));
  expect(onChange.mock.calls).toEqual([["2027-02-10"]]);
  expect(screen.queryByRole("button", { name: "Close" })).toBeNull();
});

test("dismissing the calendar changes nothing", () => {
  const onChange = renderStepper();
  const calendar = openCalendar();
  act(() => calendar.onChange({ type: "dismissed" }, calendar.value));
  expect(onChange).not.toHaveBeenCalled();
});

test("the arrows move by a day and stop at the limit", () => {
  const onChange = renderStepper("2027-02-01");
  press("Previous day");
  press("Next day");
  expect(onChange.mock.calls).toEqual([["2027-02-02"]]);
});
