import { marketplace } from "./0001-marketplace";
import { search } from "./0002-search";
import { chat } from "./0003-chat";
import { matches } from "./0004-matches";
import { feed } from "./0005-feed";
import { owner } from "./0006-owner";

/** Run in the order of their names. A released migration is never edited; add one instead. */
export const MIGRATIONS: Record<string, string> = {
  "0001-marketplace": marketplace,
  "0002-search": search,
  "0003-chat": chat,
  "0004-matches": matches,
  "0005-feed": feed,
  "0006-owner": owner,
};
