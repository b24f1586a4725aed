import { ownerApi } from "@futsal/core";
import { type Platform, route } from "../platform";
import { readDashboard } from "./service";

export const ownerRoutes = (platform: Platform) => [
  route(ownerApi.dashboard, ({ viewer, params, query }) =>
    readDashboard(platform, viewer, params.id, query.date),
  ),
];
