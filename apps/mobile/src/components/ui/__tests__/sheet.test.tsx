import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { Modal } from "react-native";
import { toast } from "@/lib/toast";
import { renderInApp } from "@/testing";
import { Sheet } from "..";

const modal = () => screen.UNSAFE_getByType(Modal);

test("Android's Back closes a sheet", () => {
  const onClose = jest.fn();
  renderInApp(<Sheet open title="Filters" onClose={onClose} />);
  fireEvent(modal(), "requestClose");
  expect(onClose).toHaveBeenCalledTimes(1);
});

test("a toast can be seen and tapped in a sheet's window", () => {
  const onPress = jest.fn();
  const overSheet = () => within(modal()).queryByText("Camera off", { hidden: true });
  renderInApp(<Sheet open title="Change photo" onClose={jest.fn()} />);
  act(() => toast.info("Camera off", undefined, { onPress }));
  fireEvent.press(overSheet());
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(overSheet()).toBeNull();
});
