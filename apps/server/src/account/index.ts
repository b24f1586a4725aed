import { accountApi } from "@futsal/core";
import type { BookingsContext } from "../bookings";
import { type Feature, route } from "../platform";
import { previewDeletion, purgeDeletedAccounts, requestDeletion } from "./deletion";
import { changeProfile } from "./profile";

export const accountFeature = (context: BookingsContext): Feature => ({
  routes: [
    route(accountApi.update, ({ viewer, body }) => changeProfile(context, viewer.id, body)),
    route(accountApi.previewDeletion, ({ viewer }) => previewDeletion(context, viewer)),
    route(accountApi.requestDeletion, ({ viewer, body }) =>
      requestDeletion(context, viewer.id, body.expected_refund_npr),
    ),
  ],
  chores: [() => purgeDeletedAccounts(context)],
});
