import { channelOf } from "@futsal/core";
import { digestOf, type Quota, spendQuota, type Tx } from "../platform";
import type { AuthContext } from "./context";

/** `address` is the IP address that asks. */
export type CodeRequest = { contact: string; address: string };

const DAY_MINUTES = 24 * 60;

const CODES_PER_CONTACT: Quota = {
  name: "codes-to",
  most: 10,
  minutes: DAY_MINUTES,
  message: "Too many codes were asked for today. Try again tomorrow",
};

const codesPerServer = (most: number): Quota => ({
  name: "codes-by",
  most,
  minutes: DAY_MINUTES,
  message: "We cannot send more codes today. Try again later",
});

/** Enough for the phones behind a carrier's address, but one caller cannot spend the server's day. */
const codesPerAddress = (codesPerDay: number): Quota => ({
  name: "codes-for",
  most: Math.max(20, codesPerDay / 5),
  minutes: DAY_MINUTES,
  message: "Too many codes were asked for from this network today. Try another network",
});

export async function countCode(auth: AuthContext, tx: Tx, { contact, address }: CodeRequest) {
  await spendQuota(auth, tx, CODES_PER_CONTACT, digestOf(contact));
  // A demo's users all come from one machine.
  if (!auth.revealCodes)
    await spendQuota(auth, tx, codesPerAddress(auth.codesPerDay), digestOf(address));
  await spendQuota(auth, tx, codesPerServer(auth.codesPerDay), channelOf(contact));
}
