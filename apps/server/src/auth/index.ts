import type { Feature } from "../platform";
import { forgetOldCodes } from "./codes";
import type { AuthContext } from "./context";
import { authRoutes } from "./routes";

export { CODE_LIFE_MINUTES } from "./codes";
export type { CodeSender } from "./context";
export { blockedEitherWay, getPresentUser, lockUser } from "./people";
export { changeUser, insertUser, IS_PRESENT } from "./queries";
export { identify, signOutEverywhere } from "./sessions";
export { listSuspended, setSuspended } from "./suspension";

export const authFeature = (auth: AuthContext): Feature => ({
  routes: authRoutes(auth),
  chores: [() => forgetOldCodes(auth)],
});
