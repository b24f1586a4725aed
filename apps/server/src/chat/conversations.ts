import type { NewConversation } from "@futsal/core";
import { getPresentUser } from "../auth";
import {
  type Db,
  notFound,
  type Platform,
  type Quota,
  refused,
  type RequestKey,
  spendQuota,
  transactOnce,
  type Viewer,
} from "../platform";
import { findVenue } from "../venues";
import { getConversation, reachableBy } from "./inbox";
import * as queries from "./queries";

const NEW_CONVERSATIONS: Quota = {
  name: "conversations",
  most: 30,
  minutes: 60,
  message: "You have started many conversations. Try again in an hour",
};

/** Gives the same answer whatever the cause, so that nobody learns that they were blocked. */
export async function getRecipient(db: Db, viewer: Viewer, id: string | undefined) {
  const recipient =
    id && (await reachableBy(db, viewer.id).where("id", "=", id).executeTakeFirst());
  if (!recipient) throw refused("former_user", "You can no longer message this person");
  return recipient;
}

async function otherMemberId(db: Db, viewer: Viewer, { user_id, venue_id }: NewConversation) {
  if (user_id) await getPresentUser(db, user_id);
  if (!venue_id) return user_id;
  const venue = await findVenue(db, venue_id);
  if (!venue) throw notFound("Venue");
  if (user_id && ![viewer.id, user_id].includes(venue.owner_id)) {
    throw refused("not_the_owner", "A conversation about a venue is with its owner");
  }
  return user_id ?? venue.owner_id;
}

async function pairingFor(db: Db, viewer: Viewer, wish: NewConversation): Promise<queries.Pairing> {
  const other = await getRecipient(db, viewer, await otherMemberId(db, viewer, wish));
  if (other.id === viewer.id) throw refused("own_account", "You cannot message yourself");
  return { member_ids: [viewer.id, other.id].sort(), venue_id: wish.venue_id ?? null };
}

export async function openConversation(
  platform: Platform,
  viewer: Viewer,
  wish: NewConversation,
  key?: RequestKey,
) {
  const { db } = platform;
  const pairing = await pairingFor(db, viewer, wish);
  await transactOnce(platform, key, async (tx, idIfNew) => {
    const isNew = await queries.insertConversation(tx.db, idIfNew, pairing);
    if (isNew) await spendQuota(platform, tx, NEW_CONVERSATIONS, viewer.id);
    const { id } = await queries.getConversationOf(tx.db, pairing);
    await queries.listInInbox(tx, id, viewer.id);
  });
  const { id } = await queries.getConversationOf(db, pairing);
  return getConversation(db, viewer.id, id);
}
