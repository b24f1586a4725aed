// A purchase is written to the device before it is sent, and stays there until the server has said
// yes or no. So a lost reply, a timeout and a killed app all end the same way: by asking again.
import {
  type BookingDetail,
  bookingsApi,
  type Instant,
  links,
  type NewBooking,
  type OnlinePayment,
  PAYMENT_ATTEMPT_MINUTES,
  plusMinutes,
} from "@futsal/core";
import { router } from "expo-router";
import { call, errorMessage, newId, RequestError, unanswered as noAnswer } from "@/api";
import { serverNow } from "@/lib/clock";
import { privateStore, restored } from "@/lib/device-store";
import { toast } from "@/lib/toast";
import { showBooking } from "./api";
import { gameLabel, statusLookOf } from "./labels";

const MAX_PAUSE_MS = 5000;

/** New hours, or a payment towards a booking. `label` names the game for the player. */
export type Purchase = { label: string } & (
  { order: NewBooking } | { booking_id: string; payment: OnlinePayment }
);

type Sent = Purchase & { key: string; sent_at: Instant; inDoubt: boolean };

/** `refusals` are those that came when no screen was waiting, kept until the player has seen them. */
export const usePurchases = privateStore("purchases", {
  unanswered: [] as Sent[],
  refusals: [] as string[],
});

const running = new Map<string, Promise<BookingDetail>>();

export const slotSubject = (slot: { court_id: string; starts_at: Instant }) =>
  `${slot.court_id} ${slot.starts_at}`;

/** What is being bought. There is one purchase at a time for each subject. */
const subjectOf = (purchase: Purchase) =>
  "order" in purchase ? slotSubject(purchase.order) : purchase.booking_id;

export const unansweredFor = (subject: string) =>
  usePurchases.getState().unanswered.find((sent) => subjectOf(sent) === subject);

const editUnanswered = (edit: (all: Sent[]) => Sent[]) =>
  usePurchases.setState(({ unanswered }) => ({ unanswered: edit(unanswered) }));

const send = ({ key, ...sent }: Sent) =>
  "order" in sent
    ? call(bookingsApi.create, { key, body: sent.order })
    : call(bookingsApi.pay, { key, params: { id: sent.booking_id }, body: sent.payment });

/** Finds what a purchase did, without being able to cause it. */
async function lookUp(sent: Sent) {
  // The app knows the server's time only to within a few seconds.
  const isSince = (made: { created_at: Instant }) =>
    made.created_at > plusMinutes(sent.sent_at, -1);
  const read = (id: string) => call(bookingsApi.get, { params: { id } });

  if ("order" in sent) {
    const { court_id, starts_at } = sent.order;
    const { data } = await call(bookingsApi.list, { query: { court_id, limit: 50 } });
    const made = data.filter((booking) => booking.starts_at === starts_at && isSince(booking));
    const [newest] = made.sort((a, b) => b.created_at.localeCompare(a.created_at));
    if (newest) return read(newest.id);
  } else {
    const booking = await read(sent.booking_id);
    if (booking.payments.some(isSince)) return booking;
  }
  const message = "It never reached the server";
  throw new RequestError({ status: 404, code: "never_arrived", message });
}

/** An old purchase is not sent again, since by now the player may have booked somewhere else. */
const ask = (sent: Sent) =>
  serverNow() < plusMinutes(sent.sent_at, PAYMENT_ATTEMPT_MINUTES) ? send(sent) : lookUp(sent);

// These come before the server looks at the key, so they say nothing about an earlier try.
const SIGNED_OUT_OR_TOO_FAST: unknown[] = [401, 429];

const leavesDoubt = (error: unknown) =>
  error instanceof RequestError &&
  (!error.refused || SIGNED_OUT_OR_TOO_FAST.includes(error.status));

async function askUntilAnswered(sent: Sent) {
  for (let pauseMs = 500; ; pauseMs = Math.min(pauseMs * 2, MAX_PAUSE_MS)) {
    try {
      return await ask(sent);
    } catch (error) {
      if (!leavesDoubt(error)) throw error;
      editUnanswered((all) =>
        all.map((each) => (each.key === sent.key ? { ...each, inDoubt: true } : each)),
      );
      await new Promise((resolve) => setTimeout(resolve, pauseMs));
      // Signing out wipes it, and it must not go out under the next user's name.
      if (!unansweredFor(subjectOf(sent))) throw noAnswer("unreachable");
    }
  }
}

async function seeThrough(purchase: Purchase) {
  await restored(usePurchases);
  const earlier = unansweredFor(subjectOf(purchase));
  // One that a screen took over keeps its key, even if it has just been answered.
  const sent = earlier ?? { key: newId(), sent_at: serverNow(), inDoubt: false, ...purchase };
  try {
    if (!earlier) await editUnanswered((all) => [...all, sent]);
    const booking = await askUntilAnswered(sent);
    showBooking(booking);
    return booking;
  } finally {
    running.delete(subjectOf(sent));
    editUnanswered((all) => all.filter(({ key }) => key !== sent.key));
  }
}

/** Settles only on a definite answer. A second call for the same subject joins the first. */
export function buy(purchase: Purchase) {
  const outcome = running.get(subjectOf(purchase)) ?? seeThrough(purchase);
  running.set(subjectOf(purchase), outcome);
  return outcome;
}

/** Tells the player how a purchase ends, where no screen is waiting for it. */
export async function reportOutcomeOf(subject: string) {
  const purchase = unansweredFor(subject);
  if (!purchase) return;
  try {
    const booking = await buy(purchase);
    toast.info(`Your booking: ${statusLookOf(booking).label.toLowerCase()}`, gameLabel(booking), {
      onPress: () => router.navigate(links.booking(booking.id)),
    });
  } catch (error) {
    if (leavesDoubt(error)) return;
    const refusal = `${errorMessage(error)}. You were not charged for ${purchase.label}.`;
    usePurchases.setState(({ refusals }) => ({ refusals: [...new Set([...refusals, refusal])] }));
    toast.error("That didn't go through", refusal);
  }
}

/** Finds out what became of the purchases that were under way when the app last stopped. */
export async function resumePurchases() {
  await restored(usePurchases);
  editUnanswered((all) => all.map((sent) => ({ ...sent, inDoubt: true })));
  for (const sent of usePurchases.getState().unanswered) void reportOutcomeOf(subjectOf(sent));
}
