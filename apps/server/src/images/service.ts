import { type Picture, plusHours } from "@futsal/core";
import {
  type Db,
  notFound,
  type Platform,
  type Quota,
  type RequestKey,
  spendQuota,
  transact,
  transactOnce,
} from "../platform";
import { encodeImage } from "./encode";
import { imageUrlOf } from "./usage";

const UNUSED_LIFE_HOURS = 24;

const UPLOADS: Quota = {
  name: "uploads",
  most: 60,
  minutes: 60,
  message: "You can upload 60 pictures an hour. Try again later",
};

/** Counted before the file is read, so that refused files use up the allowance too. */
export const countUpload = (platform: Platform, userId: string) =>
  transact(platform, (tx) => spendQuota(platform, tx, UPLOADS, userId));

export async function storeImage(
  platform: Platform,
  ownerId: string,
  bytes: Buffer,
  key?: RequestKey,
): Promise<Picture> {
  const encoded = await encodeImage(bytes);
  const id = await transactOnce(platform, key, (tx, id) =>
    tx.db
      .insertInto("images")
      .values({ ...encoded, id, owner_id: ownerId, created_at: tx.now })
      .execute(),
  );
  const { width, height, thumbhash } = encoded;
  return { url: imageUrlOf(id), width, height, thumbhash };
}

export async function readImage(db: Db, id: string, size: "list" | "full") {
  const row = await db
    .selectFrom("images")
    .select(`${size}_bytes as bytes`)
    .where("id", "=", id)
    .executeTakeFirst();
  if (!row) throw notFound("Picture");
  return row.bytes;
}

export const forgetUnusedImages = ({ db, clock }: Platform) =>
  db
    .deleteFrom("images")
    .where(({ eb, lit }) => eb("uses", "=", lit(0)))
    .where("created_at", "<", plusHours(clock.now(), -UNUSED_LIFE_HOURS))
    .execute();
