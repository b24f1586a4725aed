import { type Court, courtsApi, type OpenHours } from "@futsal/core";
import { useInfiniteQuery, useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { errorMessage, itemsOf, pagesFor } from "@/api";
import {
  Button,
  IconButton,
  QueryView,
  Row,
  RowGroup,
  Section,
  SkeletonList,
} from "@/components/ui";
import { toast } from "@/lib/toast";
import { removeBlock } from "../../api";
import { blockLabel } from "../../labels";
import { BlockSheet } from "./block-sheet";

type CourtBlocksProps = { court: Court; openHours: OpenHours };

export function CourtBlocks({ court, openHours }: CourtBlocksProps) {
  const [adding, setAdding] = useState(false);
  const query = useInfiniteQuery(pagesFor(courtsApi.blocks, { params: { id: court.id } }));
  const blocks = itemsOf(query.data);
  const remove = useMutation({
    mutationFn: removeBlock,
    onSuccess: () => toast.success("Those hours are back on sale"),
    onError: (error) => toast.error(errorMessage(error)),
  });

  return (
    <Section title="Blocked times">
      <QueryView query={query} skeleton={<SkeletonList count={1} className="h-14" />}>
        {() =>
          blocks.length > 0 && (
            <RowGroup>
              {blocks.map((block) => {
                const label = blockLabel(block, openHours);
                return (
                  <Row
                    key={block.id}
                    label={label}
                    detail={block.reason ?? undefined}
                    trailing={
                      <IconButton
                        icon="trash-outline"
                        label={`Unblock ${label}`}
                        disabled={remove.isPending}
                        onPress={() => remove.mutate(block.id)}
                      />
                    }
                  />
                );
              })}
              {query.hasNextPage && (
                <Row label="Show later blocks" tone="action" onPress={query.fetchNextPage} />
              )}
            </RowGroup>
          )
        }
      </QueryView>
      <Button
        size="small"
        variant="secondary"
        icon="ban"
        label="Block hours or dates"
        onPress={() => setAdding(true)}
      />
      {adding && (
        <BlockSheet court={court} openHours={openHours} onClose={() => setAdding(false)} />
      )}
    </Section>
  );
}
