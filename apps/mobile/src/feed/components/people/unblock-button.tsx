import type { Person } from "@futsal/core";
import { useMutation } from "@tanstack/react-query";
import { errorMessage } from "@/api";
import { Button } from "@/components/ui";
import { toast } from "@/lib/toast";
import { unblockPerson } from "../../api";

export function UnblockButton({ person: { id, display_name } }: { person: Person }) {
  const { mutate, isPending } = useMutation({
    mutationFn: () => unblockPerson(id),
    onSuccess: () => toast.success(`${display_name} is unblocked`),
    onError: (error) => toast.error("Still blocked", errorMessage(error)),
  });
  return (
    <Button
      variant="secondary"
      size="small"
      label="Unblock"
      aria-label={`Unblock ${display_name}`}
      busy={isPending}
      onPress={mutate}
    />
  );
}
