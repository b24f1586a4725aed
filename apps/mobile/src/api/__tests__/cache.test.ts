import { authApi, bookingsApi, paymentsApi } from "@futsal/core";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { useQuery } from "@tanstack/react-query";
import { renderHook, waitFor } from "@testing-library/react-native";
import { InApp, noAnswer, page, server } from "@/testing";
import {
  itemsOf,
  keptOffline,
  openOfflineCache,
  pagesFor,
  queryClient,
  queryFor,
  refresh,
} from "..";

test("a refresh outdates a first load that is still on its way", async () => {
  server.answer(authApi.me, () => new Promise(() => undefined));
  const { result } = renderHook(() => useQuery(queryFor(authApi.me)).data, { wrapper: InApp });
  await waitFor(() => expect(server.callsTo(authApi.me)).toHaveLength(1));
  server.answer(authApi.me, { display_name: "After" });
  void refresh(authApi.me);
  await waitFor(() => expect(result.current).toEqual({ display_name: "After" }));
});

test("a restart brings back only what opted in, and only for the same user", async () => {
  const bookings = { ...pagesFor(bookingsApi.list), ...keptOffline };
  const totals = queryFor(paymentsApi.totals);
  async function restartAs(userId) {
    await jest.advanceTimersByTimeAsync(5000);
    const saved = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    queryClient.clear();
    await jest.advanceTimersByTimeAsync(5000);
    await AsyncStorage.multiSet(saved);
    await openOfflineCache(userId);
  }
  jest.useFakeTimers();
  await openOfflineCache("asha");
  server.answer(bookingsApi.list, page([{ id: "game" }]));
  server.answer(paymentsApi.totals, { paid_npr: 600 });
  await queryClient.prefetchInfiniteQuery(bookings);
  await queryClient.prefetchQuery(totals);
  server.answer(bookingsApi.list, () => Promise.reject(noAnswer()));
  await queryClient.prefetchInfiniteQuery(bookings);

  await restartAs("asha");
  expect(itemsOf(queryClient.getQueryData(bookings.queryKey))).toEqual([{ id: "game" }]);
  expect(queryClient.getQueryData(totals.queryKey)).toBeUndefined();
  await restartAs("bikash");
  expect(queryClient.getQueryData(bookings.queryKey)).toBeUndefined();
});
