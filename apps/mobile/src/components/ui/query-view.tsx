import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";
import { ErrorCard } from "./empty-card";
import { Spinner } from "./icon";
import { SkeletonList } from "./skeleton";
import { Text } from "./text";

const SLOW_AFTER_MS = 3000;

type QueryState = { error: unknown; isFetching: boolean; refetch: () => unknown };

function SlowCallSpinner() {
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SLOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!slow) return null;
  return (
    <View className="flex-row items-center justify-center gap-2.5 pb-4">
      <Spinner />
      <Text variant="small" tone="muted">
        Still loading…
      </Text>
    </View>
  );
}

type QueryPlaceholderProps = { query: QueryState; skeleton?: ReactNode; className?: string };

/** Stands in for data that has not come: a skeleton, a spinner once it is slow, then Retry. */
export function QueryPlaceholder({ query, skeleton, className }: QueryPlaceholderProps) {
  return (
    <View className={className}>
      {query.error && !query.isFetching ? (
        <ErrorCard error={query.error} onRetry={query.refetch} />
      ) : (
        <>
          <SlowCallSpinner />
          {skeleton ?? <SkeletonList />}
        </>
      )}
    </View>
  );
}

type QueryViewProps<Data> = QueryPlaceholderProps & {
  query: { data: Data | undefined };
  children: (data: Data) => ReactNode;
};

/** Data that has loaded once stays on screen when a later fetch fails. */
export function QueryView<Data>({ children, ...placeholder }: QueryViewProps<Data>) {
  const { data } = placeholder.query;
  return data === undefined ? <QueryPlaceholder {...placeholder} /> : children(data);
}
