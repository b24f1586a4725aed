import { countLabel, MAX_ALTERNATIVE_COUNT, type SearchAlternative } from "@futsal/core";
import { useQuery } from "@tanstack/react-query";
import { Button, EmptyCard, Row, RowGroup, SkeletonList } from "@/components/ui";
import { useServerNow } from "@/lib/clock";
import { alternativesQuery, type Search } from "../api";
import { activeChips } from "../chips";
import { changeFilters, replaceFilters } from "../filters";

const venuesLabel = (count: number) =>
  count < MAX_ALTERNATIVE_COUNT ? countLabel(count, "venue") : `${count}+ venues`;

const take = ({ set, clear }: SearchAlternative) =>
  changeFilters({ ...Object.fromEntries(clear.map((name) => [name, undefined])), ...set });

type NoMatchesProps = { search: Search };

export function NoMatches({ search }: NoMatchesProps) {
  const isFiltered = activeChips(search.filters, useServerNow()).length > 0;
  const { data = [], isLoading } = useQuery({ ...alternativesQuery(search), enabled: isFiltered });
  if (!isFiltered) {
    return (
      <EmptyCard
        icon="football-outline"
        title="No venues match"
        message="No venue has listed a court yet. Pull down to look again."
      />
    );
  }
  return (
    <EmptyCard icon="search" title="No venues match">
      {isLoading && <SkeletonList count={2} className="h-12" />}
      {data.length > 0 && (
        <RowGroup title="Try instead">
          {data.map((alternative) => (
            <Row
              key={alternative.label}
              label={alternative.label}
              detail={venuesLabel(alternative.venue_count)}
              onPress={() => take(alternative)}
            />
          ))}
        </RowGroup>
      )}
      <Button
        variant="secondary"
        size="small"
        label="Clear all filters"
        onPress={() => replaceFilters({})}
      />
    </EmptyCard>
  );
}
