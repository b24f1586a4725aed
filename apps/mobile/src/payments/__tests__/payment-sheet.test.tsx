import { serverApi } from "@futsal/core";
import { screen, waitFor } from "@testing-library/react-native";
import { queryClient, unanswered } from "@/api";
import { refusal, renderInApp, server } from "@/testing";
import { PaymentSheet } from "..";

async function open(in_app_payment, error?) {
  server.answer(serverApi.info, { in_app_payment });
  renderInApp(
    <PaymentSheet
      open
      amountNpr={143}
      purpose="Your share"
      detail="Himal Arena"
      busy={false}
      error={error}
      onConfirm={jest.fn()}
      onClose={jest.fn()}
    />,
  );
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

test("a test payment is labelled", async () => {
  await open("test");
  expect(await screen.findByText(/Test payment/)).toBeOnTheScreen();
});

test("a refusal of a real payment is shown in the server's words", async () => {
  await open("real", refusal(422, "match_full", "This match is full"));
  expect(screen.getByText("This match is full")).toBeOnTheScreen();
  expect(screen.queryByText(/Test payment/)).toBeNull();
});

test("a timeout is shown as not known yet, and can be confirmed again", async () => {
  await open("real", unanswered("timeout"));
  expect(screen.getByText(/may have gone through/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Confirm" })).toBeEnabled();
});
