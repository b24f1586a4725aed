import type { Endpoint, ItemOf, Page, ParamsOf, SentQuery } from "@futsal/core";
import { type InfiniteData, infiniteQueryOptions, queryOptions } from "@tanstack/react-query";
import { useFocusEffect } from "expo-router";
import { useCallback, useRef } from "react";
import { type Address, call } from "./call";
import { queryClient } from "./query-client";

type PartOfAddress<E extends Endpoint> = { params?: ParamsOf<E>; query?: Partial<SentQuery<E>> };

/** Matches every query of an endpoint, paged or not, whose address holds what is given. */
export const keyFor = <E extends Endpoint>(endpoint: E, address: PartOfAddress<E> = {}) =>
  [endpoint.path, address] as readonly unknown[];

export async function refresh<E extends Endpoint>(endpoint: E, address?: PartOfAddress<E>) {
  const queryKey = keyFor(endpoint, address);
  // Invalidating alone would settle for a first load that began before the change.
  void queryClient.cancelQueries({ queryKey, type: "active" });
  await queryClient.invalidateQueries({ queryKey });
}

export const queryFor = <E extends Endpoint>(endpoint: E, address: Address<E> = {}) =>
  queryOptions({
    queryKey: keyFor(endpoint, address),
    queryFn: ({ signal }) => call(endpoint, { ...address, signal }),
  });

export const pagesFor = <E extends Endpoint>(endpoint: E, address: Address<E> = {}) =>
  infiniteQueryOptions({
    queryKey: [...keyFor(endpoint, address), "pages"],
    queryFn: ({ pageParam, signal }) => {
      const query = Object.assign({ cursor: pageParam ?? undefined }, address.query);
      return call(endpoint, { ...address, query, signal }) as Promise<Page<ItemOf<E>>>;
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next_cursor,
  });

export const itemsOf = <Item>(list: InfiniteData<Page<Item>> | undefined) =>
  list?.pages.flatMap((page) => page.data) ?? [];

/** Rewrites the items of each cached page, for `setQueryData`. */
export const editItems = <Item, Cursor>(
  list: InfiniteData<Page<Item>, Cursor> | undefined,
  edit: (items: Item[], pageIndex: number) => Item[],
) =>
  list && {
    ...list,
    pages: list.pages.map((page, index) => ({ ...page, data: edit(page.data, index) })),
  };

/** Screens stay mounted under others, so coming back to one does not refetch by itself. */
export function useRefetchOnFocus(refetch: () => unknown) {
  const hasBeenShown = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (hasBeenShown.current) refetch();
      hasBeenShown.current = true;
    }, [refetch]),
  );
}
