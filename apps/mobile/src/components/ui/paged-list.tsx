import type { Page } from "@futsal/core";
import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode, Ref } from "react";
import { View } from "react-native";
import { Button } from "./button";
import { Spinner } from "./icon";
import { QueryPlaceholder } from "./query-view";
import { useBottomInset } from "./use-bottom-inset";
import { usePullToRefresh } from "./use-pull-to-refresh";

type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>, unknown>;

type PagedListProps<Item> = Omit<FlashListProps<Item>, "data" | "renderItem"> & {
  query: PagedQuery<Item>;
  renderItem: (item: Item, index: number) => ReactElement | null;
  empty: ReactNode;
  skeleton?: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  /** Items ahead of the query's own, such as those not sent yet. */
  leading?: Item[];
  /** Runs on a pull, in place of refetching every page. */
  onPull?: () => unknown;
  keyOf?: (item: Item) => string;
  gap?: number;
  /** Rows reach the screen's edges. */
  flush?: boolean;
  ref?: Ref<FlashListRef<Item>>;
};

const idOf = (item: object, index: number) => String("id" in item ? item.id : index);

export function PagedList<Item extends object>({
  query,
  renderItem,
  empty,
  skeleton,
  header,
  footer,
  leading = [],
  onPull,
  keyOf,
  gap = 12,
  flush,
  ...list
}: PagedListProps<Item>) {
  const refreshControl = usePullToRefresh(onPull ?? query.refetch);
  const bottomInset = useBottomInset();
  const gutters = flush ? "" : "px-5";

  function loadMore() {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  return (
    <FlashList
      data={leading.concat(query.data?.pages.flatMap((page) => page.data) ?? [])}
      keyExtractor={keyOf ?? idOf}
      renderItem={({ item, index }) => (
        <View className={gutters} style={{ paddingBottom: gap }}>
          {renderItem(item, index)}
        </View>
      )}
      ListHeaderComponent={
        <View className={flush ? "" : "px-5 pt-4"} style={{ paddingBottom: header ? gap : 0 }}>
          {header}
        </View>
      }
      ListEmptyComponent={
        <View className={flush ? "p-5" : "px-5"}>
          {query.data ? empty : <QueryPlaceholder query={query} skeleton={skeleton} />}
        </View>
      }
      ListFooterComponent={
        <>
          <NextPageStatus query={query} />
          {footer}
        </>
      }
      onEndReached={loadMore}
      onEndReachedThreshold={1.5}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: bottomInset + 12 }}
      {...list}
    />
  );
}

function NextPageStatus<Item>({ query }: { query: PagedQuery<Item> }) {
  if (!query.isFetchingNextPage && !query.isFetchNextPageError) return null;
  return (
    <View className="min-h-16 items-center justify-center">
      {query.isFetchingNextPage ? (
        <Spinner />
      ) : (
        <Button
          variant="secondary"
          size="small"
          icon="refresh"
          label="Retry"
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </View>
  );
}
