import type { ProfileChange } from "@futsal/core";
import { changeUser, lockUser } from "../auth";
import { keepImages, releaseImages } from "../images";
import { type Platform, transact, type Tx } from "../platform";

const listOf = (url: string | null) => (url ? [url] : []);

/** A phone has one token, so whoever used it before must stop being notified on it. */
const takePushToken = (tx: Tx, token: string) =>
  tx.db.updateTable("users").set({ push_token: null }).where("push_token", "=", token).execute();

export const changeProfile = (platform: Platform, userId: string, change: ProfileChange) =>
  transact(platform, async (tx) => {
    const user = await lockUser(tx, userId);
    const { avatar_url = user.avatar_url, push_token } = change;
    if (avatar_url !== user.avatar_url) {
      await keepImages(tx, userId, listOf(avatar_url), "avatar_url");
      await releaseImages(tx, listOf(user.avatar_url));
    }
    if (push_token) await takePushToken(tx, push_token);
    return changeUser(tx.db, userId, { ...change, avatar_url });
  });
