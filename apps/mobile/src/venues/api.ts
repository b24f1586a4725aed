import { alertsApi, type NepalDate, venuesApi } from "@futsal/core";
import { keptOffline, queryFor, refresh } from "@/api";

export const venueQuery = (id: string) => ({
  ...queryFor(venuesApi.get, { params: { id } }),
  ...keptOffline,
});

// Grids are not kept on the device, since an old one would offer hours that are gone.
export const dayGridQuery = (id: string, date: NepalDate) =>
  queryFor(venuesApi.slots, { params: { id }, query: { date } });

export const dayLoadsQuery = (id: string) => queryFor(venuesApi.days, { params: { id } });

export const alertsQuery = (id: string) => queryFor(alertsApi.list, { params: { id } });

export function refreshSlots(id: string) {
  refresh(venuesApi.slots, { params: { id } });
  refresh(venuesApi.days, { params: { id } });
  // An alert is used up when its hour comes free.
  refresh(alertsApi.list, { params: { id } });
}
