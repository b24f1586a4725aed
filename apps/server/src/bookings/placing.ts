import { randomInt } from "node:crypto";
import {
  depositOf,
  HOLD_MINUTES,
  lengthInHours,
  MAX_UNCONFIRMED_COUNTER_HOURS,
  MAX_UNPAID_HOLDS,
  type NewBooking,
  type NewWalkIn,
  nprLabel,
  payChoicesAt,
  periodOf,
  plusMinutes,
  priceOfPeriod,
  type Role,
  sumOf,
} from "@futsal/core";
import { lockUser } from "../auth";
import { startCharge } from "../payments";
import { type NewRow, type Quota, refused, spendQuota, type Tx, type Viewer } from "../platform";
import { checkOnSale, claimHours, lockCourt, type LockedCourt, lockOwnCourt } from "../venues";
import type { BookingsContext } from "./context";
import { tellAbout } from "./notices";
import { recordCash } from "./paying";
import { insertBooking, pendingBookingsOf } from "./queries";
import { checkAsShown } from "./terms";
import { announceBooking, lockBooking } from "./transitions";

// Each costs the player nothing and calls on an owner, even if it is cancelled at once.
const COUNTER_BOOKINGS: Quota = {
  name: "counter-bookings",
  most: 60,
  minutes: 24 * 60,
  message: "You have made many counter bookings today. Pay in the app, or book tomorrow",
};

// No two of these look alike on a cracked screen.
const CODE_ALPHABET = "ACDEFHJKMNPRTUWXY34679";
const CODE_LENGTH = 6;

const newTicketCode = () =>
  Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join(
    "",
  );

/** What these hours cost now. The booking keeps these terms, whatever the venue does later. */
function quote(tx: Tx, court: LockedCourt, request: NewBooking | NewWalkIn, by: Role) {
  const period = periodOf(request.starts_at, request.hours);
  checkOnSale(court, period, tx.now, by);
  const price_npr = priceOfPeriod(court, period);
  const { deposit_pct, refund_policy } = court;
  const deposit_npr = depositOf(price_npr, deposit_pct);
  return { ...period, price_npr, deposit_pct, deposit_npr, refund_policy };
}

type Derived = "code" | "venue_id" | "court_id" | "paid_npr" | "shares_npr" | "created_at";

async function store(tx: Tx, court: LockedCourt, booking: Omit<NewRow<"bookings">, Derived>) {
  const insert = insertBooking(tx.db, {
    ...booking,
    code: newTicketCode(),
    venue_id: court.venue_id,
    court_id: court.id,
    paid_npr: 0,
    shares_npr: 0,
    timeline: JSON.stringify([{ event: booking.status, at: tx.now }]),
    created_at: tx.now,
  });
  await claimHours(tx, court, insert);
  announceBooking(tx, { player_id: null, ...booking, owner_id: court.owner_id });
}

async function checkCaps(tx: Tx, player: Viewer, { pay, hours }: NewBooking) {
  await lockUser(tx, player.id);
  const pending = await pendingBookingsOf(tx, player.id);
  const holds = pending.filter((booking) => booking.expires_at);
  const counterHours = sumOf(pending.filter((booking) => !booking.expires_at).map(lengthInHours));

  if (pay !== "counter" && holds.length >= MAX_UNPAID_HOLDS) {
    const message = `You have ${MAX_UNPAID_HOLDS} unpaid bookings. Pay or cancel one first`;
    throw refused("too_many_holds", message);
  }
  if (pay === "counter" && counterHours + hours > MAX_UNCONFIRMED_COUNTER_HOURS) {
    const message = `At most ${MAX_UNCONFIRMED_COUNTER_HOURS} hours can wait for venues to confirm`;
    throw refused("too_many_counter_hours", message);
  }
}

/** Stores the pending booking before any charge, so that whoever loses a race pays nothing. */
export async function placeBooking(
  context: BookingsContext,
  tx: Tx,
  id: string,
  player: Viewer,
  request: NewBooking,
) {
  const { pay } = request;
  await checkCaps(tx, player, request);
  const court = await lockCourt(tx, request.court_id);
  const terms = quote(tx, court, request, "player");
  const { price_npr, deposit_npr, refund_policy } = terms;

  checkAsShown(request.expected_price_npr, price_npr, `The price is now ${nprLabel(price_npr)}`);
  checkAsShown(
    request.expected_deposit_npr,
    deposit_npr,
    `The deposit is now ${nprLabel(deposit_npr)}`,
  );
  checkAsShown(request.expected_refund_policy, refund_policy, "The refund policy has changed");
  if (!payChoicesAt(court).includes(pay)) {
    const message = "This venue does not take that way of paying";
    throw refused("pay_not_offered", message, { pay: message });
  }

  const expires_at = pay === "counter" ? null : plusMinutes(tx.now, HOLD_MINUTES);
  await store(tx, court, {
    ...terms,
    id,
    player_id: player.id,
    source: "online",
    status: "pending",
    expires_at,
  });

  if (pay === "counter") {
    await spendQuota(context, tx, COUNTER_BOOKINGS, player.id);
    await tellAbout(context, tx, await lockBooking(context, tx, id), "new_pending_booking", [
      "owner",
    ]);
  } else {
    const amount_npr = pay === "deposit" ? deposit_npr : price_npr;
    await startCharge(context, tx, {
      booking_id: id,
      venue_id: court.venue_id,
      user_id: player.id,
      kind: pay,
      amount_npr,
    });
  }
}

export async function placeWalkIn(
  context: BookingsContext,
  tx: Tx,
  id: string,
  owner: Viewer,
  request: NewWalkIn,
) {
  const { walk_in_name, walk_in_phone, paid_npr } = request;
  const court = await lockOwnCourt(tx, owner, request.court_id);
  const terms = quote(tx, court, request, "owner");
  if (paid_npr > terms.price_npr) {
    const message = `That is more than the price, ${nprLabel(terms.price_npr)}`;
    throw refused("above_amount_due", message, { paid_npr: message });
  }

  await store(tx, court, {
    ...terms,
    id,
    walk_in_name,
    walk_in_phone,
    source: "offline",
    status: "confirmed",
  });
  if (paid_npr > 0) await recordCash(context, tx, await lockBooking(context, tx, id), paid_npr);
}
