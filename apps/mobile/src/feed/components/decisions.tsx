// The bodies of the sheets that delete, report and block.
import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Button, OptionCard, RequestFailure, Text } from "@/components/ui";
import { toast } from "@/lib/toast";
import { blockPerson, type Writing } from "../api";

const REASONS = ["Spam or a scam", "Abuse or hate", "Nudity or violence", "Something else"];

const LOST_BY_DELETING: Record<Writing["noun"], string> = {
  post: "It goes for everyone, with its picture and comments. This cannot be undone.",
  comment: "It goes for everyone. This cannot be undone.",
};

type DecisionProps = {
  label: string;
  /** Missing while the decision cannot be made yet. */
  act?: () => Promise<unknown>;
  done: string;
  onClose: () => void;
  children: ReactNode;
};

function Decision({ label, act, done, onClose, children }: DecisionProps) {
  const { mutate, isPending, error } = useMutation({
    mutationFn: act,
    onSuccess() {
      toast.success(done);
      onClose();
    },
  });
  return (
    <>
      {children}
      <View className="gap-2">
        <RequestFailure error={error} />
        <Button variant="danger" label={label} disabled={!act} busy={isPending} onPress={mutate} />
        <Button variant="ghost" label="Not now" onPress={onClose} />
      </View>
    </>
  );
}

type WritingDecisionProps = { writing: Writing; onClose: () => void };

export function DeleteDecision({ writing: { noun, remove }, onClose }: WritingDecisionProps) {
  return (
    <Decision label="Delete" act={remove} done={`Your ${noun} is deleted`} onClose={onClose}>
      <Text tone="muted">{LOST_BY_DELETING[noun]}</Text>
    </Decision>
  );
}

export function ReportDecision({ writing: { noun, report }, onClose }: WritingDecisionProps) {
  const [reason, setReason] = useState<string>();
  return (
    <Decision
      label="Send report"
      act={reason ? () => report(reason) : undefined}
      done="Thanks for the report"
      onClose={onClose}
    >
      <Text tone="muted">
        You will no longer see this {noun}. Its author is not told who reported it.
      </Text>
      <View role="radiogroup" aria-label="Reason" className="gap-2">
        {REASONS.map((each) => (
          <OptionCard
            key={each}
            label={each}
            selected={each === reason}
            onPress={() => setReason(each)}
          />
        ))}
      </View>
    </Decision>
  );
}

export function BlockDecision({ id, onClose }: { id: string; onClose: () => void }) {
  return (
    <Decision label="Block" act={() => blockPerson(id)} done="Blocked" onClose={onClose}>
      <Text tone="muted">
        Neither of you will see the other’s posts and comments, or be able to send a message. You
        can unblock them from your profile.
      </Text>
    </Decision>
  );
}
