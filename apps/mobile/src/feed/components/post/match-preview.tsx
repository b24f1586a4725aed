import { QueryView, Skeleton } from "@/components/ui";
import { PublicMatchCard, usePublicMatch } from "@/matches";

export function MatchPreview({ id }: { id: string }) {
  return (
    <QueryView query={usePublicMatch(id)} skeleton={<Skeleton className="h-36 rounded-control" />}>
      {(match) => <PublicMatchCard still match={match} />}
    </QueryView>
  );
}
