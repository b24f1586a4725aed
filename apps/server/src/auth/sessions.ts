import { randomBytes } from "node:crypto";
import { channelOf, type CodeAnswer } from "@futsal/core";
import {
  type Db,
  digestOf,
  newId,
  type Platform,
  Refusal,
  refused,
  transact,
  type Tx,
  type Viewer,
} from "../platform";
import { checkCode } from "./codes";
import * as queries from "./queries";

async function accountFor(tx: Tx, { contact, display_name, role }: CodeAnswer) {
  const column = channelOf(contact) === "sms" ? "phone" : "email";
  const known = await queries.findUserBy(tx.db, column, contact);
  if (known?.suspended_at) throw refused("account_suspended", "This account is suspended");
  if (known) return known;

  if (!display_name || !role) {
    throw refused("profile_required", "Tell us your name, and whether you play or own a venue", {
      ...(!display_name && { display_name: "Enter your name" }),
      ...(!role && { role: "Choose player or owner" }),
    });
  }
  const account = { id: newId(), role, display_name, [column]: contact, created_at: tx.now };
  return queries.insertUser(tx.db, account);
}

async function openSession(tx: Tx, answer: CodeAnswer) {
  const user = await accountFor(tx, answer);
  const token = randomBytes(32).toString("base64url");
  await queries.deleteCode(tx.db, digestOf(answer.contact));
  await queries.insertSession(tx, user.id, digestOf(token));
  return { token, user };
}

export async function signIn(platform: Platform, answer: CodeAnswer) {
  const outcome = await transact(
    platform,
    async (tx) => (await checkCode(tx, answer.contact, answer.code)) ?? openSession(tx, answer),
  );
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}

export const identify = (db: Db, token: string) => queries.findViewer(db, digestOf(token));

export const signOut = (platform: Platform, viewer: Viewer) =>
  transact(platform, async (tx) => {
    await queries.deleteSessionsBy(tx.db, "token_hash", viewer.token_hash);
    // Whoever uses the phone next must not get this user's notifications.
    await queries.changeUser(tx.db, viewer.id, { push_token: null });
    tx.announce({ to: `session:${viewer.token_hash}`, type: "signed_out" });
  });

export async function signOutEverywhere(tx: Tx, userId: string) {
  await queries.deleteSessionsBy(tx.db, "user_id", userId);
  tx.announce({ to: `user:${userId}`, type: "signed_out" });
}
