import { MINUTE_MS, searchApi } from "@futsal/core";
import { useQuery } from "@tanstack/react-query";
import { keptOffline, queryFor } from "@/api";

/** The areas with the most venues. They only ever add to a screen, so until they load it is none. */
export const useAreas = () =>
  useQuery({
    ...queryFor(searchApi.areas, { query: { limit: 50 } }),
    ...keptOffline,
    staleTime: 5 * MINUTE_MS,
  }).data?.data ?? [];
