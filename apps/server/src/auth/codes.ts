import { randomInt } from "node:crypto";
import {
  channelOf,
  countLabel,
  hoursBetween,
  type Instant,
  plusHours,
  plusMinutes,
  SIGN_IN_CODE_DIGITS,
} from "@futsal/core";
import { digestOf, Refusal, refused, tooFast, transact, type Tx } from "../platform";
import { type CodeRequest, countCode } from "./code-quotas";
import type { AuthContext } from "./context";
import { changeCode, deleteCodesSentBefore, lockCode } from "./queries";

export const CODE_LIFE_MINUTES = 5;
const RESEND_WAIT_SECONDS = 30;
const MAX_FAILURES = 5;
const LOCK_MINUTES = 15;

const codeHashOf = (contact: string, code: string) => digestOf(`${contact} ${code}`);

const refusedCode = (code: string, message: string) => refused(code, message, { code: message });

function lockedOut(until: Instant, now: Instant) {
  const wait = countLabel(Math.ceil(hoursBetween(now, until) * 60), "minute");
  return tooFast(`Too many wrong codes. Try again in ${wait}`, "sign_in_locked");
}

async function storeCode(auth: AuthContext, tx: Tx, request: CodeRequest, code: string) {
  const { contact } = request;
  const contactHash = digestOf(contact);
  const { code_hash, sent_at, locked_until } = await lockCode(tx, contactHash);
  if (locked_until && locked_until > tx.now) throw lockedOut(locked_until, tx.now);

  if (auth.rateLimits && !auth.uncappedContacts.includes(contact)) {
    if (code_hash && tx.now < plusMinutes(sent_at, RESEND_WAIT_SECONDS / 60)) {
      throw tooFast("A code was just sent. Wait a moment before asking again", "code_just_sent");
    }
    await countCode(auth, tx, request);
  }
  await changeCode(tx.db, contactHash, { code_hash: codeHashOf(contact, code), sent_at: tx.now });
}

export async function sendCode(auth: AuthContext, request: CodeRequest) {
  const { contact } = request;
  const channel = channelOf(contact);
  if (!auth.codeSender.channels.includes(channel)) {
    const message = `Sign in with ${channel === "sms" ? "an e-mail address" : "a mobile number"} here`;
    throw refused("channel_unavailable", message, { contact: message });
  }

  const code = String(randomInt(10 ** SIGN_IN_CODE_DIGITS)).padStart(SIGN_IN_CODE_DIGITS, "0");
  await transact(auth, (tx) => storeCode(auth, tx, request, code));
  try {
    await auth.codeSender.send(contact, code);
  } catch (error) {
    // A provider's complaint may quote the message or its recipient.
    const reason = String(error).replaceAll(code, "…").replaceAll(contact, "…");
    auth.log.error({ channel, reason }, "a sign-in code could not be sent");
    throw new Refusal(503, "code_not_sent", "We could not send the code. Try again in a minute");
  }
  return {
    contact,
    resend_after_seconds: RESEND_WAIT_SECONDS,
    demo_code: auth.revealCodes ? code : undefined,
  };
}

/** Returns the refusal instead of throwing it, since a wrong try must be committed to count. */
export async function checkCode(tx: Tx, contact: string, code: string) {
  const contactHash = digestOf(contact);
  const { code_hash, sent_at, failures, locked_until } = await lockCode(tx, contactHash);
  if (locked_until && locked_until > tx.now) throw lockedOut(locked_until, tx.now);
  if (!code_hash || tx.now >= plusMinutes(sent_at, CODE_LIFE_MINUTES)) {
    throw refusedCode("code_expired", "This code has expired. Ask for a new one");
  }
  if (code_hash === codeHashOf(contact, code)) return undefined;

  if (failures + 1 < MAX_FAILURES) {
    await changeCode(tx.db, contactHash, { failures: failures + 1 });
    return refusedCode("wrong_code", "Wrong code. Check it and try again");
  }
  const until = plusMinutes(tx.now, LOCK_MINUTES);
  await changeCode(tx.db, contactHash, { failures: 0, code_hash: null, locked_until: until });
  return lockedOut(until, tx.now);
}

export const forgetOldCodes = ({ db, clock }: AuthContext) =>
  deleteCodesSentBefore(db, plusHours(clock.now(), -24));
