import { HOUR_MS } from "@futsal/core";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { InfiniteData } from "@tanstack/react-query";
import { type PersistedClient, persistQueryClient } from "@tanstack/react-query-persist-client";
import { privateKey } from "@/lib/device-store";
import { queryClient } from "./query-client";

// Timers overflow at 24.8 days, and Android cannot read back a stored value above 2 MB.
const KEPT_MS = 21 * 24 * HOUR_MS;
const MAX_QUERIES = 80;
const MAX_PAGES = 2;

/** Spread into a query's options to keep its data on the device, for reading offline. */
export const keptOffline = { meta: { persist: true }, gcTime: KEPT_MS };

const isPaged = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === "object" && data !== null && "pageParams" in data;

const firstPages = (data: unknown) =>
  isPaged(data)
    ? { pages: data.pages.slice(0, MAX_PAGES), pageParams: data.pageParams.slice(0, MAX_PAGES) }
    : data;

/** Keeps the newest queries, with the data that they had before any failed refetch. */
function serialize({ clientState, ...saved }: PersistedClient) {
  const queries = [...clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(0, MAX_QUERIES)
    .map((query) => ({
      ...query,
      state: { ...query.state, status: "success", error: null, fetchFailureReason: null },
    }));
  return JSON.stringify({ ...saved, clientState: { queries, mutations: [] } });
}

const deviceCopy = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: privateKey("queries"),
  serialize,
});

let stopSaving: (() => void) | undefined;

/** Restores what was kept for this user and goes on saving it. Anyone else's copy is thrown away. */
export async function openOfflineCache(userId = "guest") {
  stopSaving?.();
  const [stop, restoring] = persistQueryClient({
    queryClient,
    persister: deviceCopy,
    buster: userId,
    maxAge: KEPT_MS,
    hydrateOptions: { defaultOptions: { queries: { gcTime: KEPT_MS } } },
    dehydrateOptions: {
      serializeData: firstPages,
      shouldDehydrateQuery: ({ meta, state }) => meta?.persist === true && state.data !== undefined,
    },
  });
  stopSaving = stop;
  // The library has removed a copy that it could not read, and the app starts without one.
  await restoring.catch(() => undefined);
}
