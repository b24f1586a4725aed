import { authApi, peopleApi } from "@futsal/core";
import { route } from "../platform";
import { sendCode } from "./codes";
import type { AuthContext } from "./context";
import { blockUser, getPresentUser, listBlockedUsers, unblockUser } from "./people";
import { signIn, signOut } from "./sessions";

export const authRoutes = (auth: AuthContext) => [
  route(authApi.requestCode, ({ body, request }) =>
    sendCode(auth, { ...body, address: request.ip }),
  ),
  route(authApi.verify, ({ body }) => signIn(auth, body)),
  route(authApi.signOut, ({ viewer }) => signOut(auth, viewer)),
  route(authApi.me, ({ viewer }) => getPresentUser(auth.db, viewer.id)),

  route(peopleApi.get, ({ params }) => getPresentUser(auth.db, params.id)),
  route(peopleApi.block, ({ viewer, params }) => blockUser(auth, viewer, params.id)),
  route(peopleApi.unblock, ({ viewer, params }) => unblockUser(auth.db, viewer, params.id)),
  route(peopleApi.blocked, ({ viewer, query }) => listBlockedUsers(auth.db, viewer, query)),
];
