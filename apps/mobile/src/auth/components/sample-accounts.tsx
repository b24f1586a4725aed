import type { ServerInfo } from "@futsal/core";
import { useMutation } from "@tanstack/react-query";
import { Avatar, Notice, RequestFailure, Row, RowGroup, Spinner } from "@/components/ui";
import { signInAsSample } from "../api";

type SampleAccountsProps = { accounts: ServerInfo["sample_accounts"] };

export function SampleAccounts({ accounts }: SampleAccountsProps) {
  const { mutate, isPending, variables, error } = useMutation({ mutationFn: signInAsSample });
  return (
    <>
      <Notice message="This is a demo. Codes appear on screen, and no real money moves." />
      {accounts.length > 0 && (
        <RowGroup title="Try it with one tap">
          {accounts.map(({ contact, display_name, role }) => (
            <Row
              key={contact}
              label={display_name}
              detail={`Sample ${role}`}
              leading={<Avatar name={display_name} size={40} />}
              trailing={isPending && variables === contact ? <Spinner /> : undefined}
              onPress={() => isPending || mutate(contact)}
            />
          ))}
        </RowGroup>
      )}
      <RequestFailure error={error} />
    </>
  );
}
