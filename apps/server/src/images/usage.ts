import { API_PREFIX, type Picture } from "@futsal/core";
import { anyOf, refused, type Tx } from "../platform";

const URL_PREFIX = `${API_PREFIX}/images/`;

export const imageUrlOf = (id: string) => URL_PREFIX + id;
const imageIdOf = (url: string) => url.slice(URL_PREFIX.length);

const countUses = (tx: Tx, urls: string[], change: 1 | -1) =>
  tx.db
    .updateTable("images")
    .set((row) => ({ uses: row("uses", "+", change) }))
    .where("id", "=", anyOf(urls.map(imageIdOf)));

/** Marks a user's own uploads as in use, which saves them from the sweep. `field` names the input. */
export async function keepImages(tx: Tx, ownerId: string, urls: string[], field: string) {
  if (urls.length === 0) return [];
  const rows = await countUses(tx, urls, 1)
    .where("owner_id", "=", ownerId)
    .returning(["id", "width", "height", "thumbhash"])
    .execute();

  return [...new Set(urls)].map((url): Picture => {
    const row = rows.find(({ id }) => imageUrlOf(id) === url);
    const message = "Upload this picture again";
    if (!row) throw refused("unknown_image", message, { [field]: message });
    return { url, width: row.width, height: row.height, thumbhash: row.thumbhash };
  });
}

/** Ends one use of each picture, and deletes those that nothing else uses. */
export async function releaseImages(tx: Tx, urls: string[]) {
  if (urls.length === 0) return;
  await countUses(tx, urls, -1).execute();
  await tx.db
    .deleteFrom("images")
    .where("id", "=", anyOf(urls.map(imageIdOf)))
    .where("uses", "=", 0)
    .execute();
}
