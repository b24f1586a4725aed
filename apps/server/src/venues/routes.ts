import { alertsApi, courtsApi, venuesApi } from "@futsal/core";
import type { NotificationsContext } from "../notifications";
import { route } from "../platform";
import { addAlert, listAlerts, removeAlert } from "./alerts";
import { addBlock, listBlocks, removeBlock } from "./blocks";
import { addCourt, updateCourt } from "./courts";
import { readDayLoads, readGrid } from "./grid";
import { createVenue, getVenue, listOwnVenues, updateVenue } from "./venues";

export const venueRoutes = (context: NotificationsContext) => [
  route(venuesApi.create, ({ viewer, body, key }) => createVenue(context, viewer, body, key)),
  route(venuesApi.update, ({ viewer, params, body }) =>
    updateVenue(context, viewer, params.id, body),
  ),
  route(venuesApi.mine, ({ viewer, query }) => listOwnVenues(context.db, viewer, query)),
  route(venuesApi.get, ({ viewer, params }) => getVenue(context.db, viewer, params.id)),
  route(venuesApi.slots, ({ params, query }) => readGrid(context, params.id, query.date)),
  route(venuesApi.days, ({ params }) => readDayLoads(context, params.id)),

  route(courtsApi.create, ({ viewer, params, body, key }) =>
    addCourt(context, viewer, params.id, body, key),
  ),
  route(courtsApi.update, ({ viewer, params, body }) =>
    updateCourt(context, viewer, params.id, body),
  ),
  route(courtsApi.block, ({ viewer, params, body, key }) =>
    addBlock(context, viewer, params.id, body, key),
  ),
  route(courtsApi.blocks, ({ viewer, params, query }) =>
    listBlocks(context, viewer, params.id, query),
  ),
  route(courtsApi.unblock, ({ viewer, params }) => removeBlock(context, viewer, params.id)),

  route(alertsApi.create, ({ viewer, params, body, key }) =>
    addAlert(context, viewer, { ...body, venue_id: params.id }, key),
  ),
  route(alertsApi.list, ({ viewer, params }) => listAlerts(context, viewer, params.id)),
  route(alertsApi.remove, ({ viewer, params }) => removeAlert(context, viewer, params.id)),
];
