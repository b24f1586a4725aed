import { accountApi, DELETION_DAYS, type Role } from "@futsal/core";
import { useMutation, useQuery } from "@tanstack/react-query";
import { isRefusal, queryFor } from "@/api";
import { Button, QueryView, RequestFailure, Sheet, SkeletonList } from "@/components/ui";
import { toast } from "@/lib/toast";
import { requestDeletion } from "../api";
import { DeletionConsequences } from "./deletion-consequences";

type DeletionSheetProps = { role: Role; onClose: () => void };

export function DeletionSheet({ role, onClose }: DeletionSheetProps) {
  const preview = useQuery({ ...queryFor(accountApi.previewDeletion), gcTime: 0 });
  const deletion = useMutation({
    mutationFn: requestDeletion,
    onSuccess: () =>
      toast.success("Your account is closed", `It is removed within ${DELETION_DAYS} days.`),
    onError: (error) => isRefusal(error, "terms_changed") && preview.refetch(),
  });
  const footer = (
    <>
      <RequestFailure error={deletion.error} />
      <Button
        variant="danger"
        label="Delete my account"
        disabled={!preview.data}
        busy={deletion.isPending}
        onPress={() => preview.data && deletion.mutate(preview.data.refund_npr)}
      />
      <Button variant="ghost" label="Keep my account" onPress={onClose} />
    </>
  );
  return (
    <Sheet
      open
      title="Delete your data?"
      subtitle="This cannot be undone."
      footer={footer}
      onClose={onClose}
    >
      <QueryView query={preview} skeleton={<SkeletonList count={3} className="h-12" />}>
        {(data) => <DeletionConsequences preview={data} role={role} />}
      </QueryView>
    </Sheet>
  );
}
