import { isDeepStrictEqual } from "node:util";
import { refused } from "../platform";

/** Nobody is held to a price or a refund other than the one that their screen showed. */
export function checkAsShown<Term>(shown: Term | undefined, actual: Term, message: string) {
  if (shown !== undefined && !isDeepStrictEqual(shown, actual)) {
    throw refused("terms_changed", message);
  }
}
