import { act, fireEvent, screen } from "@testing-library/react-native";
import { RequestError } from "@/api/request-error";
import { refusal, renderInApp } from "@/testing";
import { QueryView, Text } from "..";

const renderQuery = (query) =>
  renderInApp(<QueryView query={query}>{(data) => <Text>{data}</Text>}</QueryView>);

test("a skeleton gains a spinner once the call is slow", () => {
  jest.useFakeTimers();
  renderQuery({ isFetching: true });
  expect(screen.queryByText("Still loading…")).toBeNull();
  act(() => jest.advanceTimersByTime(3000));
  expect(screen.getByText("Still loading…")).toBeOnTheScreen();
});

test("a failure gives its reason and a way to retry", () => {
  const refetch = jest.fn();
  renderQuery({ error: refusal(503, "busy", "The server is busy"), refetch });
  fireEvent.press(screen.getByRole("button", { name: "Retry" }));
  expect(screen.getByText("The server is busy")).toBeOnTheScreen();
  expect(refetch).toHaveBeenCalledTimes(1);
});

test.each([
  ["is gone", refusal(404, "not_found", "Venue not found"), "Venue not found"],
  [
    "has a malformed id",
    new RequestError({ status: 400, code: "invalid", message: "id: Bad", fields: { id: "Bad" } }),
    /cut off/,
  ],
])("a link that %s says so in plain words, and leads back", (_, error, words) => {
  renderQuery({ error });
  expect(screen.getByText(words)).toBeOnTheScreen();
  expect(screen.getByRole("button")).toHaveAccessibleName("Go back");
});

test("data stays on screen when a later fetch fails", () => {
  renderQuery({ data: "Himal Arena", error: new Error("lost") });
  expect(screen.getByText("Himal Arena")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Retry" })).toBeNull();
});
